import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, use, useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useClaim } from '@/api/credentials';
import { submitWith, useWasUnanswered } from '@/api/forms';
import { Button } from '@/components/basics/button';
import { Callout } from '@/components/basics/callout';
import { Text } from '@/components/basics/text';
import { ConsentField } from '@/components/forms/consent-field';
import { Field } from '@/components/forms/field';
import { FormScreen } from '@/components/forms/form-screen';
import { NewPasswordFields } from '@/components/forms/new-password-fields';
import { Screen } from '@/components/frames/screen';
import { forgetLinkedCode, useLinkedCode } from '@/device/opening-link';
import { languageOfLink, LanguageWish, useLanguageInUse } from '@/i18n/chosen-language';
import { useT } from '@/i18n/translate';
import { startOver } from '@/navigation/moves';
import type { ScreenProps } from '@/navigation/routes';
import { claimInput, passwordsMatch } from '@contract/accounts';
import { emailOrNone, problem } from '@contract/fields';
import { CODE_DIGITS, SLIP_CODE_DIGITS } from '@contract/limits';

const WHOLE_CODE = new RegExp(`^(\\d{${CODE_DIGITS}}|\\d{${SLIP_CODE_DIGITS}})$`);

const typedFields = claimInput
  .extend({
    // Checked here, so that a missed digit does not count as a guess.
    code: claimInput.shape.code.regex(WHOLE_CODE, problem('WRONG_CODE')),
    email: emailOrNone.transform((typed) => typed || undefined),
    repeated: z.string(),
  })
  .check(passwordsMatch);

const EMPTY = { code: '', email: '', password: '', repeated: '', consent: false };

type Props = Pick<ScreenProps<'Claim'>, 'navigation'>;

function ClaimForm({ scanned, navigation }: Props & { scanned?: string }): ReactElement {
  const t = useT();
  const inUse = useLanguageInUse();
  const claim = useClaim(() => startOver('Tabs', 'Membership'));
  const schema = typedFields.transform(({ repeated: _, ...details }) => ({ ...details, ...inUse }));
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { ...EMPTY, code: scanned ?? '' },
  });
  const { control } = form;
  const wasUnanswered = useWasUnanswered(claim);
  const isCodeRefused = claim.error?.fields.code !== undefined;
  const isByPhone = !claim.variables?.email;
  const signIn = {
    label: t('signIn'),
    onPress: () => navigation.navigate('SignIn', isByPhone ? { by: 'phone' } : undefined),
  };
  // Her own unanswered try may be what used the code up, so she is not told that it is wrong.
  if (isCodeRefused && wasUnanswered) {
    return (
      <Screen
        hasBack
        title={t('haveCode')}
        footer={
          <>
            <Button {...signIn} />
            <Button look="link" label={t('tryAgain')} onPress={claim.reset} />
          </>
        }
      >
        <Callout tone="waiting" text={t('passwordMayBeSet')} spoken>
          {isByPhone && <Text>{t('noEmailNote')}</Text>}
        </Callout>
      </Screen>
    );
  }
  return (
    <FormScreen
      title={t('haveCode')}
      control={control}
      write={claim}
      button={{ label: t('goOn'), onPress: submitWith(form, claim) }}
      guardsLeaving
    >
      <Text>{t(scanned ? 'scannedCodeBody' : 'haveCodeBody')}</Text>
      <Field
        control={control}
        name="code"
        kind="digits"
        label={t('code')}
        hint={scanned ? undefined : t('codeHint', { short: CODE_DIGITS, long: SLIP_CODE_DIGITS })}
      />
      {isCodeRefused && (
        <Callout tone="plain" text={t('codeUsedBefore')}>
          <Button look="outline" {...signIn} />
        </Callout>
      )}
      {!scanned && (
        <Field
          control={control}
          name="email"
          kind="email"
          label={t('email')}
          hint={t('emailIfAny')}
        />
      )}
      <NewPasswordFields control={control} />
      <ConsentField control={control} />
    </FormScreen>
  );
}

export function ClaimScreen({ navigation }: Props): ReactElement {
  const scanned = useLinkedCode();
  const { suggest } = use(LanguageWish);
  useEffect(() => {
    const language = scanned && languageOfLink();
    if (language) suggest(language);
  }, [scanned, suggest]);
  // The next person to open this screen must not find it filled in.
  useEffect(() => forgetLinkedCode, []);
  return <ClaimForm key={scanned} scanned={scanned} navigation={navigation} />;
}
