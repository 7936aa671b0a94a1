import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, use, useEffect } from 'react';

import { LanguagePicker } from '@/components/account/language-picker';
import { Button } from '@/components/basics/button';
import { Column, Row } from '@/components/basics/layout';
import { Heading, Text } from '@/components/basics/text';
import { BrandPanel } from '@/components/frames/brand-panel';
import { Mosaic } from '@/components/frames/mosaic';
import { Screen } from '@/components/frames/screen';
import { Eye, LogIn, Phone, QrCode, UserPlus } from '@/constants/icons';
import { COLORS } from '@/constants/theme';
import { LanguageWish } from '@/i18n/chosen-language';
import { useT } from '@/i18n/translate';
import { startOver } from '@/navigation/moves';
import type { ScreenProps } from '@/navigation/routes';
import { useSession } from '@/session/store';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const t = useT();
  const { status } = useSession();
  const isFocused = useIsFocused();
  // The browser's history, or a bookmark, can lead here while she is signed in.
  useEffect(() => {
    if (isFocused && status === 'signedIn') navigation.reset({ routes: [{ name: 'Tabs' }] });
  }, [isFocused, status, navigation]);
  return (
    <Screen
      footer={
        <>
          <Button
            icon={UserPlus}
            label={t('createAccount')}
            onPress={() => navigation.navigate('CreateAccount')}
          />
          <Button
            look="outline"
            icon={LogIn}
            label={t('signIn')}
            onPress={() => navigation.navigate('SignIn')}
          />
          <Row wrap gap="sm" style={{ justifyContent: 'space-evenly', rowGap: 0 }}>
            <Button
              look="link"
              icon={QrCode}
              label={t('haveCode')}
              onPress={() => navigation.navigate('Claim')}
            />
            <Button
              look="link"
              icon={Phone}
              label={t('getHelp')}
              onPress={() => navigation.navigate('Tabs', { screen: 'Support' })}
            />
            <Button
              look="link"
              icon={Eye}
              label={t('browseAsGuest')}
              onPress={() => startOver('Tabs')}
            />
          </Row>
        </>
      }
    >
      <LanguagePicker onChange={use(LanguageWish).choose} />
      <BrandPanel fillsScreen>
        <Mosaic />
        <Column gap="sm">
          <Heading level={1} type="title" color={COLORS.onAccent}>
            {t('welcomeTitle')}
          </Heading>
          <Text color={COLORS.onAccent}>{t('welcomeBody')}</Text>
        </Column>
      </BrandPanel>
    </Screen>
  );
}
