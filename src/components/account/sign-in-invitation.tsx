import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { User } from '@/constants/icons';
import { useT } from '@/i18n/translate';

import { Button } from '../basics/button';
import { Card } from '../basics/card';
import { EmptyState } from '../basics/empty-state';

export function SignInInvitation(): ReactElement {
  const t = useT();
  const navigation = useNavigation();
  return (
    <Card style={{ paddingVertical: 0 }}>
      <EmptyState icon={User} text={t('signInInvitation')}>
        <Button label={t('signIn')} onPress={() => navigation.navigate('SignIn')} />
        <Button
          look="outline"
          label={t('createAccount')}
          onPress={() => navigation.navigate('CreateAccount')}
        />
      </EmptyState>
    </Card>
  );
}
