export const LANGUAGES = ['en', 'id', 'tl', 'my', 'ta'] as const;

export type Language = (typeof LANGUAGES)[number];
