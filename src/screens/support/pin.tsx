import { type ReactElement, useState } from 'react';

import { useHasPin, useRemovePin, useSetPin } from '@/api/pin';
import { Button, WriteButton } from '@/components/basics/button';
import { Callout, ErrorCallout } from '@/components/basics/callout';
import { ConfirmedAction } from '@/components/basics/confirmed-action';
import { Text } from '@/components/basics/text';
import { Screen } from '@/components/frames/screen';
import { PinPad } from '@/components/support/pin-pad';
import { errorText } from '@/i18n/problems';
import { useT } from '@/i18n/translate';
import type { ScreenProps } from '@/navigation/routes';

function NewPin({ onSet }: { onSet(): void }): ReactElement {
  const t = useT();
  const setPin = useSetPin();
  const [first, setFirst] = useState<string>();
  const [haveDiffered, setDiffered] = useState(false);
  const done = (pin: string): void => {
    setPin.reset();
    setDiffered(first !== undefined && first !== pin);
    if (first === pin) setPin.mutate(pin, { onSuccess: onSet });
    else setFirst(first === undefined ? pin : undefined);
  };
  return (
    <>
      <Text>{t('choosePinHint')}</Text>
      <PinPad
        title={t(first === undefined ? 'choosePin' : 'repeatPin')}
        problem={
          haveDiffered
            ? t('pinsDiffer')
            : setPin.error
              ? errorText(t, setPin.error.code)
              : undefined
        }
        doneLabel={t('goOn')}
        busy={setPin.isPending}
        onDone={done}
      />
    </>
  );
}

export function PinScreen({ navigation }: ScreenProps<'Pin'>): ReactElement {
  const t = useT();
  const hasPin = useHasPin();
  const remove = useRemovePin();
  const [isChanging, setChanging] = useState(false);
  return (
    <Screen hasBack title={t('supportPin')}>
      {hasPin && !isChanging ? (
        <>
          <Callout tone="good" text={t('pinIsSet')} spoken />
          <Button look="outline" label={t('changePin')} onPress={() => setChanging(true)} />
          <ErrorCallout error={remove.error} />
          <ConfirmedAction
            trigger={(ask) => (
              <WriteButton
                look="link"
                label={t('removePin')}
                busy={remove.isPending}
                onPress={ask}
              />
            )}
            title={t('removePin')}
            confirmLabel={t('removePin')}
            onConfirm={() => remove.mutate(undefined, { onSuccess: () => navigation.goBack() })}
            destructive
          >
            <Text>{t('removePinBody')}</Text>
          </ConfirmedAction>
        </>
      ) : (
        <NewPin onSet={() => setChanging(false)} />
      )}
    </Screen>
  );
}
