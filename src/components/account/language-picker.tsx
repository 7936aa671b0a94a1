import { type ReactElement, use } from 'react';

import { LANGUAGE_NAMES } from '@/constants/languages';
import { COLORS } from '@/constants/theme';
import { LanguageIsMissing } from '@/i18n/chosen-language';
import { useLanguage, useT } from '@/i18n/translate';
import { type Language, LANGUAGES } from '@contract/languages';

import { Column } from '../basics/layout';
import { Text } from '../basics/text';
import { Choices } from '../forms/choices';

interface Props {
  onChange(language: Language): void;
  disabled?: boolean;
}

/** Each language is in its own script, so she can find hers whichever one is showing. */
export function LanguagePicker(props: Props): ReactElement {
  const t = useT();
  const isMissing = use(LanguageIsMissing);
  return (
    <Column gap="xs">
      <Choices
        {...props}
        label={t('language')}
        options={LANGUAGES}
        labelOf={(language) => LANGUAGE_NAMES[language]}
        value={useLanguage()}
      />
      {(isMissing || props.disabled) && <Text color={COLORS.quiet}>{t('needsConnection')}</Text>}
    </Column>
  );
}
