import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, use, useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useIsResetLinkDead, useResetPassword } from '@/api/credentials';
import { submitWith, useWasUnanswered } from '@/api/forms';
import { DetailFacts } from '@/components/account/detail-facts';
import { Button } from '@/components/basics/button';
import { Callout } from '@/components/basics/callout';
import { Card } from '@/components/basics/card';
import { askedIf } from '@/components/forms/asked-if';
import { ChoiceField } from '@/components/forms/choice-field';
import { ConsentField } from '@/components/forms/consent-field';
import { Field } from '@/components/forms/field';
import { FormScreen } from '@/components/forms/form-screen';
import { Screen } from '@/components/frames/screen';
import { useLinkFragment } from '@/device/platform';
import { LanguageWish } from '@/i18n/chosen-language';
import { useT } from '@/i18n/translate';
import { startOver } from '@/navigation/moves';
import type { ScreenProps } from '@/navigation/routes';
import { resetPasswordInput } from '@contract/accounts';
import { readResetToken } from '@contract/reset-token';

type Props = ScreenProps<'ResetPassword'>;

const ANSWERS = ['detailsAreMine', 'detailsAreNotMine'] as const;

function NewPassword({
  token,
  navigation,
}: { token: string } & Pick<Props, 'navigation'>): ReactElement {
  const t = useT();
  const { suggest } = use(LanguageWish);
  const reset = useResetPassword();
  const { language, needsConsent, typed } = readResetToken(token);
  // Anyone can type her email into Create account, so no answer is chosen for her.
  const schema = resetPasswordInput
    .extend({ answer: askedIf(typed !== undefined, z.string().min(1)) })
    .transform(({ answer, ...rest }) => ({
      ...rest,
      notMyDetails: answer === 'detailsAreNotMine',
    }));
  const form = useForm({
    resolver: zodResolver(schema),
    values: { token, password: '', answer: '', consent: needsConsent ? false : undefined },
  });
  const wasUnanswered = useWasUnanswered(reset);
  const isDead = useIsResetLinkDead(token) || reset.error?.fields.token !== undefined;
  const submit = submitWith(form, reset);
  const signIn = (): void => startOver('Tabs', 'SignIn');

  // The link opens in a browser, which does not know the language that she uses in the app.
  useEffect(() => {
    if (language) suggest(language);
  }, [language, suggest]);

  const title = t(typed ? 'createAccount' : 'newPassword');

  if (reset.isSuccess) {
    return (
      <Screen title={title} footer={<Button label={t('signIn')} onPress={signIn} />}>
        <Callout tone="good" text={t(typed ? 'accountReady' : 'passwordChanged')} spoken />
      </Screen>
    );
  }
  if (isDead) {
    // A link from Forgot password would not carry her details.
    const askAgain = (): void => navigation.replace(typed ? 'CreateAccount' : 'ForgotPassword');
    return (
      <Screen
        title={title}
        footer={
          <>
            <Button
              look={wasUnanswered ? 'outline' : 'main'}
              label={t(typed ? 'createAccount' : 'forgotPassword')}
              onPress={askAgain}
            />
            <Button
              look={wasUnanswered ? 'main' : 'outline'}
              label={t('signIn')}
              onPress={signIn}
            />
          </>
        }
      >
        {wasUnanswered ? (
          <Callout tone="waiting" text={t('passwordMayBeSet')} spoken />
        ) : (
          <Callout tone="danger" text={t('fieldLINK_EXPIRED')} spoken />
        )}
      </Screen>
    );
  }
  return (
    <FormScreen
      title={title}
      hasBack={false}
      control={form.control}
      write={reset}
      button={{ label: t('save'), onPress: submit }}
    >
      {typed && (
        <Card>
          <DetailFacts {...typed} />
          <ChoiceField
            control={form.control}
            name="answer"
            label={t('yourDetailsTitle')}
            options={ANSWERS}
            labelOf={t}
          />
        </Card>
      )}
      <Field
        control={form.control}
        name="password"
        kind="newPassword"
        label={t('password')}
        hint={t('passwordHint')}
        onSubmit={submit}
      />
      {needsConsent && <ConsentField control={form.control} />}
    </FormScreen>
  );
}

export function ResetPasswordScreen({ route, navigation }: Props): ReactElement {
  const token = new URLSearchParams(useLinkFragment()).get('token') ?? route.params?.token ?? '';
  return <NewPassword key={token} token={token} navigation={navigation} />;
}
