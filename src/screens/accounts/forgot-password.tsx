import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { useForgotPassword } from '@/api/credentials';
import { submitWith } from '@/api/forms';
import { EmailOrPhoneLink } from '@/components/account/email-or-phone-link';
import { Button } from '@/components/basics/button';
import { Callout } from '@/components/basics/callout';
import { Row } from '@/components/basics/layout';
import { Heading, Text } from '@/components/basics/text';
import { Field } from '@/components/forms/field';
import { FormScreen } from '@/components/forms/form-screen';
import { Screen } from '@/components/frames/screen';
import { CharityPlace } from '@/components/support/charity-place';
import { HelplinesButton } from '@/components/support/helplines';
import { QrCode } from '@/constants/icons';
import { SPACE } from '@/constants/theme';
import { useLanguageInUse } from '@/i18n/chosen-language';
import { useT } from '@/i18n/translate';
import type { ScreenProps } from '@/navigation/routes';
import { forgotPasswordInput } from '@contract/accounts';

function AskForCode(): ReactElement {
  const t = useT();
  return (
    <>
      <Heading style={{ marginTop: SPACE.md }}>{t('askForCode')}</Heading>
      <Text>{t('askForCodeBody')}</Text>
      <Row>
        <HelplinesButton label={t('numbersToCall')} />
      </Row>
      <CharityPlace />
    </>
  );
}

export function ForgotPasswordScreen({
  route,
  navigation,
}: ScreenProps<'ForgotPassword'>): ReactElement {
  const t = useT();
  const inUse = useLanguageInUse();
  const request = useForgotPassword();
  const form = useForm({
    resolver: zodResolver(forgotPasswordInput.transform((typed) => ({ ...typed, ...inUse }))),
    defaultValues: { email: '' },
  });
  const submit = submitWith(form, request);
  const haveCode = {
    icon: QrCode,
    label: t('haveCode'),
    onPress: () => navigation.navigate('Claim'),
  };
  if (route.params?.by === 'phone') {
    return (
      <Screen hasBack title={t('forgotPassword')} footer={<Button {...haveCode} />}>
        <AskForCode />
        <EmailOrPhoneLink isByPhone onPress={() => navigation.setParams({ by: undefined })} />
      </Screen>
    );
  }
  return (
    <FormScreen
      title={t('forgotPassword')}
      control={form.control}
      write={request}
      button={{ label: t('sendLink'), onPress: submit }}
    >
      <Text>{t('forgotPasswordBody')}</Text>
      <Field
        control={form.control}
        name="email"
        kind="email"
        label={t('email')}
        onSubmit={submit}
      />
      {request.isSuccess && <Callout tone="good" text={t('linkSent')} spoken />}
      <AskForCode />
      <Button look="outline" {...haveCode} />
    </FormScreen>
  );
}
