import type { ReactElement } from 'react';
import { type Control, type FieldValues, useFormState } from 'react-hook-form';

import type { Icon } from '@/constants/icons';
import { useT } from '@/i18n/translate';
import type { Failure } from '@/types/remote';

import { WriteButton } from './button';
import { Callout, ErrorCallout } from './callout';

interface Props<Values extends FieldValues, Output> {
  label: string;
  icon?: Icon;
  control: Control<Values, unknown, Output>;
  write: { error: Failure | null; isPending: boolean };
  onPress(): void;
}

/** A form's button, under whatever went wrong: the bad field may be scrolled out of view. */
export function SubmitBar<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
): ReactElement {
  const { control, write, ...button } = props;
  const t = useT();
  const hasBadField = Object.keys(useFormState({ control }).errors).length > 0;
  return (
    <>
      {hasBadField && <Callout tone="danger" text={t('errorVALIDATION')} />}
      {write.error?.code !== 'VALIDATION' && <ErrorCallout error={write.error} />}
      <WriteButton {...button} busy={write.isPending} />
    </>
  );
}
