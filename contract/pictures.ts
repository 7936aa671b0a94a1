/** The drawings that a category can have. */
export const CATEGORY_PICTURES = [
  'social',
  'sport',
  'dance',
  'arts',
  'food',
  'health',
  'outing',
  'learning',
  'money',
  'rights',
  'wellbeing',
  'celebration',
] as const;
export type CategoryPicture = (typeof CATEGORY_PICTURES)[number];

export const PHOTO_SIZES = ['thumbnail', 'cover'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

/** Under the API's address. */
export function photoPath(pictureId: string, size: PhotoSize): string {
  return `/pictures/${pictureId}/${size}`;
}

export function logoPath(logoId: string): string {
  return `/logos/${logoId}`;
}

export interface Size {
  width: number;
  height: number;
}

/** A ticket's photo is limited by its area, since a limit on its length makes a long screenshot unreadable. */
export function withinArea({ width, height }: Size, pixels: number): Size {
  const scale = Math.min(1, Math.sqrt(pixels / (width * height)));
  return {
    width: Math.max(1, Math.floor(width * scale)),
    height: Math.max(1, Math.floor(height * scale)),
  };
}
