import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, use } from 'react';
import { useForm } from 'react-hook-form';

import { useResetPassword } from '@/api/accounts';
import { submitWith } from '@/api/forms';
import { Button } from '@/components/button';
import { Callout } from '@/components/callout';
import { Field } from '@/components/field';
import { FieldFrame } from '@/components/field-frame';
import { LanguagePicker } from '@/components/language-picker';
import { Screen } from '@/components/screen';
import { SubmitBar } from '@/components/submit-bar';
import { useLinkFragment } from '@/device/platform';
import { ChooseLanguage } from '@/i18n/chosen-language';
import { useT } from '@/i18n/translate';
import { startOver } from '@/navigation/moves';
import type { ScreenProps } from '@/navigation/routes';
import { useSession } from '@/session/store';
import { resetPasswordInput } from '@contract/accounts';

type Props = ScreenProps<'ResetPassword'>;

function NewPassword({
  token,
  navigation,
}: { token: string } & Pick<Props, 'navigation'>): ReactElement {
  const t = useT();
  const chooseLanguage = use(ChooseLanguage);
  const { status } = useSession();
  const reset = useResetPassword();
  const form = useForm({
    resolver: zodResolver(resetPasswordInput),
    values: { token, password: '' },
  });
  const submit = submitWith(form, reset);
  const title = t('newPassword');

  if (reset.isSuccess) {
    return (
      <Screen
        title={title}
        footer={<Button label={t('signIn')} onPress={() => startOver('Tabs', 'SignIn')} />}
      >
        <Callout tone="good" text={t('passwordChanged')} spoken />
      </Screen>
    );
  }
  if (!token || reset.error?.fields.token) {
    return (
      <Screen
        title={title}
        footer={
          <Button
            label={t('forgotPassword')}
            onPress={() => navigation.replace('ForgotPassword')}
          />
        }
      >
        <Callout tone="danger" text={t('fieldLINK_EXPIRED')} spoken />
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      footer={<SubmitBar control={form.control} label={t('save')} write={reset} onPress={submit} />}
    >
      <Field
        control={form.control}
        name="password"
        kind="newPassword"
        label={t('password')}
        hint={t('passwordHint')}
        onSubmit={submit}
      />
      {/* The link opens in a browser, which does not know the language she uses in the app. */}
      {status !== 'signedIn' && (
        <FieldFrame label={t('language')}>
          <LanguagePicker onChange={chooseLanguage} />
        </FieldFrame>
      )}
    </Screen>
  );
}

export function ResetPasswordScreen({ route, navigation }: Props): ReactElement {
  const token = new URLSearchParams(useLinkFragment()).get('token') ?? route.params?.token ?? '';
  return <NewPassword key={token} token={token} navigation={navigation} />;
}
