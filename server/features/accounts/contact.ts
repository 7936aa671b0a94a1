import type { Language } from '@contract/languages';

/** What staff need to reach someone. */
export interface Contact {
  profileId: string;
  fullName: string;
  phone: string | null;
  language: Language;
}

export const CONTACT_COLUMNS = [
  'profiles.id as profileId',
  'profiles.fullName',
  'profiles.phone',
  'profiles.language',
] as const;
