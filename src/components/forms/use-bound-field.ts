import {
  type Control,
  type ControllerRenderProps,
  type FieldValues,
  type Path,
  useController,
} from 'react-hook-form';

import { fieldText } from '@/i18n/problems';
import { useT } from '@/i18n/translate';

export interface Bound<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
  label: string;
}

/** A form field's value and handlers, with its error in her language. */
export function useBoundField<Values extends FieldValues, Output>({
  control,
  name,
}: Bound<Values, Output>): ControllerRenderProps<Values> & { problem?: string } {
  const t = useT();
  const { field, fieldState } = useController({ control, name });
  return { ...field, problem: fieldState.error && fieldText(t, name, fieldState.error.message) };
}
