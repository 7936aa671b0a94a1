import { type ReactElement, use, useEffect, useState } from 'react';

import { useT } from '@/i18n/translate';
import { phone } from '@contract/fields';

import { Button, WriteButton } from '../basics/button';
import { Dialog } from '../basics/dialog';
import { Text } from '../basics/text';
import { HoldSending } from './form-status';
import { countryThatDoubts } from './phone-entry';

interface Props {
  number: string;
  onChangeWanted(): void;
}

/** Asks about a number of the wrong length as its form is sent. Her yes is final. */
export function LengthQuestion({ number, onChangeWanted }: Props): ReactElement | null {
  const t = useT();
  const holdSending = use(HoldSending);
  const [confirmed, setConfirmed] = useState<string>();
  const [held, setHeld] = useState<{ send(): void }>();
  const isOpenToDoubt = number !== confirmed && phone.safeParse(number).success;
  const country = isOpenToDoubt ? countryThatDoubts(number) : undefined;
  useEffect(() => country && holdSending((send) => setHeld({ send })), [country, holdSending]);

  if (!held || !country) return null;
  const national = number.slice(country.code.length);
  const isShort = national.length < country.digits[0];
  const change = (): void => {
    setHeld(undefined);
    onChangeWanted();
  };
  const confirm = (): void => {
    setHeld(undefined);
    setConfirmed(number);
    held.send();
  };
  return (
    <Dialog
      title={t('numberTitle')}
      onClose={change}
      buttons={
        <>
          <Button label={t('changeNumber')} onPress={change} />
          <WriteButton look="outline" label={t('numberIsRight')} onPress={confirm} />
        </>
      }
    >
      <Text type="title">{`${country.code} ${national}`}</Text>
      <Text>{t(isShort ? 'numberIsShort' : 'numberIsLong', { country: t(country.name) })}</Text>
    </Dialog>
  );
}
