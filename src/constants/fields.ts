import type { TextInputProps } from 'react-native';

import { SIZE } from './theme';

/** No autofill and no suggestions. An Android keyboard may still learn her words. */
export const PRIVATE_TYPING = {
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
} as const;

const EXACT = { autoCapitalize: 'none', autoCorrect: false } as const;

export const FIELD_KINDS = {
  text: { autoCapitalize: 'words', autoCorrect: false },
  name: { autoCapitalize: 'words', autoCorrect: false, autoComplete: 'name' },
  email: { ...EXACT, inputMode: 'email', autoComplete: 'email' },
  code: { ...PRIVATE_TYPING, autoCapitalize: 'characters' },
  digits: { ...PRIVATE_TYPING, inputMode: 'numeric' },
  privateLine: PRIVATE_TYPING,
  privateText: {
    ...PRIVATE_TYPING,
    multiline: true,
    style: { minHeight: SIZE.textArea, maxHeight: SIZE.textAreaTallest },
  },
  password: { ...EXACT, autoComplete: 'current-password' },
  newPassword: { ...EXACT, autoComplete: 'new-password' },
} satisfies Record<string, TextInputProps>;
