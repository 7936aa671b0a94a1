import { type ReactElement, use } from 'react';

import { Mail } from '@/constants/icons';
import { Smartphone } from '@/constants/rare-icons';
import { useT } from '@/i18n/translate';

import { Button } from '../basics/button';
import { Row } from '../basics/layout';
import { CurrentForm } from '../forms/form-status';

interface Props {
  isByPhone: boolean;
  /** What it says while it leads to the phone. */
  toPhone?: 'usePhone' | 'noEmail';
  onPress(): void;
}

/** Leads to the way in that she is not using now. */
export function EmailOrPhoneLink({
  isByPhone,
  toPhone = 'usePhone',
  onPress,
}: Props): ReactElement {
  const t = useT();
  return (
    <Row>
      <Button
        look="link"
        icon={isByPhone ? Mail : Smartphone}
        label={t(isByPhone ? 'useEmail' : toPhone)}
        disabled={use(CurrentForm).isSending}
        onPress={onPress}
      />
    </Row>
  );
}
