import { type ReactElement, type ReactNode, useCallback, useRef } from 'react';
import { type Control, type FieldValues, useFormState } from 'react-hook-form';

import { useT } from '@/i18n/translate';
import type { Failure } from '@/types/remote';

import { Button, type ButtonProps, WriteButton } from '../basics/button';
import { Callout, ErrorCallout } from '../basics/callout';
import { Screen } from '../frames/screen';
import { CurrentForm, type Hold, HoldSending } from './form-status';
import { LeaveGuard } from './leave-guard';

interface Props<Values extends FieldValues, Output> {
  title: string;
  hasBack?: boolean;
  control: Control<Values, unknown, Output>;
  write: { error: Failure | null; isPending: boolean };
  button: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>;
  /** Its button can be tried while the app thinks that it is offline. */
  triesOffline?: boolean;
  /** Asks before going back would lose what she typed. */
  guardsLeaving?: boolean;
  children: ReactNode;
}

/** Every form: locked while it sends, with what went wrong above its button. */
export function FormScreen<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
): ReactElement {
  const { title, hasBack = true, control, write, button, triesOffline, guardsLeaving } = props;
  const t = useT();
  const { errors, dirtyFields, submitCount } = useFormState({ control });
  const hold = useRef<Hold>(undefined);
  const holdSending = useCallback((next: Hold) => {
    hold.current = next;
    return () => void (hold.current = undefined);
  }, []);
  const press = (): void => (hold.current ? hold.current(button.onPress) : button.onPress());
  const Submit = triesOffline ? Button : WriteButton;
  const footer = (
    <>
      {Object.keys(errors).length > 0 && <Callout tone="danger" text={t('errorVALIDATION')} />}
      {write.error?.code !== 'VALIDATION' && <ErrorCallout error={write.error} />}
      <Submit {...button} onPress={press} busy={write.isPending} />
    </>
  );
  return (
    <Screen hasBack={hasBack} title={title} footer={footer}>
      <CurrentForm value={{ isSending: write.isPending, tries: submitCount }}>
        <HoldSending value={holdSending}>{props.children}</HoldSending>
      </CurrentForm>
      {guardsLeaving && (
        <LeaveGuard when={!write.isPending && Object.keys(dirtyFields).length > 0} />
      )}
    </Screen>
  );
}
