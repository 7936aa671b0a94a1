import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useClaim } from '@/api/accounts';
import { submitWith } from '@/api/forms';
import { Text } from '@/components/basics/text';
import { ConsentField } from '@/components/forms/consent-field';
import { Field } from '@/components/forms/field';
import { FormScreen } from '@/components/forms/form-screen';
import { NewPasswordFields } from '@/components/forms/new-password-fields';
import { useLanguageInUse } from '@/i18n/chosen-language';
import { useT } from '@/i18n/translate';
import { startOver } from '@/navigation/moves';
import { claimInput, passwordsMatch } from '@contract/accounts';
import { problem } from '@contract/fields';
import { CODE_DIGITS } from '@contract/limits';

const typedFields = claimInput
  .extend({
    // Checked here, so that a slip does not count as a guess.
    code: claimInput.shape.code.regex(new RegExp(`^\\d{${CODE_DIGITS}}$`), problem('WRONG_CODE')),
    repeated: z.string(),
  })
  .check(passwordsMatch);

const EMPTY = { code: '', email: '', password: '', repeated: '', consent: false };

export function ClaimScreen(): ReactElement {
  const t = useT();
  const inUse = useLanguageInUse();
  const claim = useClaim(() => startOver('Tabs', 'Membership'));
  const schema = typedFields.transform(({ repeated: _, ...details }) => ({ ...details, ...inUse }));
  const form = useForm({ resolver: zodResolver(schema), defaultValues: EMPTY });
  const { control } = form;
  return (
    <FormScreen
      title={t('haveCode')}
      control={control}
      write={claim}
      button={{ label: t('goOn'), onPress: submitWith(form, claim) }}
      guardsLeaving
    >
      <Text>{t('haveCodeBody')}</Text>
      <Field
        control={control}
        name="code"
        kind="digits"
        label={t('code')}
        hint={t('codeHint', { count: CODE_DIGITS })}
      />
      <Field control={control} name="email" kind="email" label={t('email')} />
      <NewPasswordFields control={control} />
      <ConsentField control={control} />
    </FormScreen>
  );
}
