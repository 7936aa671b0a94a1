import { createContext, use } from 'react';

import { ANY_CATEGORY_ICONS, type Look, LOOKS, PATTERNS, TINTS } from '@/constants/categories';
import { useLanguage } from '@/i18n/translate';
import type { Pictured } from '@/types/updates';
import type { Charity } from '@contract/charity';
import { CATEGORY_PICTURES } from '@contract/pictures';

/** Undefined until the phone has first heard from the server. */
export const CurrentCharity = createContext<Charity | undefined>(undefined);

function pick<Option>(options: Option[], by: string): Option {
  const sum = [...by].reduce((total, letter) => (total * 31 + letter.charCodeAt(0)) % 9973, 0);
  return options[sum % options.length] as Option;
}

function varied(icons: Look['icons'], by: string): Look {
  return {
    icons,
    tint: pick(Object.values(TINTS), by),
    pattern: pick(Object.values(PATTERNS), by),
  };
}

/** A category's name in her language, and its look: the one chosen for it, or else the one of its name. */
export function useCategories(): (category: string) => { name: string; look: Look } {
  const details = use(CurrentCharity)?.categoryDetails;
  const language = useLanguage();
  return (category) => {
    const { picture = category.toLowerCase(), name } = details?.[category] ?? {};
    const known = CATEGORY_PICTURES.find((each) => each === picture);
    return {
      name: name?.[language] ?? name?.en ?? category,
      look: known ? LOOKS[known] : varied(ANY_CATEGORY_ICONS, category),
    };
  };
}

export function useLook({ id, category, drawing }: Pictured): Look {
  const categoryOf = useCategories();
  if (drawing) return LOOKS[drawing];
  return category === undefined ? varied(LOOKS.learning.icons, id) : categoryOf(category).look;
}
