import type { ReactElement } from 'react';

import { LANGUAGE_NAMES } from '@/constants/languages';
import { useLanguage, useT } from '@/i18n/translate';
import { type Language, LANGUAGES } from '@contract/languages';

import { Choices } from './choices';

interface Props {
  onChange(language: Language): void;
  disabled?: boolean;
}

/** Each language is in its own script, so she can find hers whichever one is showing. */
export function LanguagePicker(props: Props): ReactElement {
  const t = useT();
  return (
    <Choices
      {...props}
      label={t('language')}
      options={LANGUAGES}
      labelOf={(language) => LANGUAGE_NAMES[language]}
      value={useLanguage()}
    />
  );
}
