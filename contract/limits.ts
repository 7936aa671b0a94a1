export interface LengthLimit {
  min: number;
  max: number;
}

/** Lengths by field name, in code points after trimming. */
export const LENGTHS = {
  fullName: { min: 1, max: 120 },
  email: { min: 1, max: 254 },
  password: { min: 8, max: 200 },
  nationality: { min: 1, max: 60 },
  employerDistrict: { min: 1, max: 120 },
  emergencyName: { min: 1, max: 120 },
  subject: { min: 5, max: 120 },
  description: { min: 10, max: 2000 },
  body: { min: 1, max: 2000 },
} as const satisfies Record<string, LengthLimit>;

export const PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 200;

/** Of the one-time code that staff give her. */
export const CODE_DIGITS = 12;
/** Of the code on a printed slip, of which thousands may be out for a month. */
export const SLIP_CODE_DIGITS = 20;

export const PIN_DIGITS = { min: 4, max: 6 } as const;

/** On a ticket, from each side. */
export const MAX_ATTACHMENTS = { photo: 20, voice: 60 } as const;
export type AttachmentKind = keyof typeof MAX_ATTACHMENTS;

export const VOICE_NOTE = { seconds: 120, bytes: 1024 * 1024, bitsPerSecond: 24_000 } as const;

/** The activities in one page of her past. */
export const PAST_PAGE_SIZE = 20;
