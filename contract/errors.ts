export const ERROR_STATUS = {
  BAD_REQUEST: 400,
  INVALID_CREDENTIALS: 401,
  UNAUTHORIZED: 401,
  MEMBERS_ONLY: 403,
  FORBIDDEN: 403,
  PIN_REQUIRED: 403,
  NOT_FOUND: 404,
  FULL: 409,
  CANCELLED: 409,
  CHANGED: 409,
  CLOSED: 409,
  NOT_OPEN: 409,
  TOO_LATE: 409,
  NOT_ALLOWED: 409,
  TOO_MANY_PHOTOS: 409,
  TOO_MANY_VOICE_NOTES: 409,
  TOO_LARGE: 413,
  VALIDATION: 422,
  RATE_LIMITED: 429,
  INTERNAL: 500,
  UNAVAILABLE: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

/** What can be wrong with one field. Schemas use these as their messages. */
const FIELD_CODES = [
  'REQUIRED',
  'INVALID',
  'TOO_SHORT',
  'TOO_LONG',
  'BAD_CHARACTER',
  'INVALID_EMAIL',
  'EMAIL_TAKEN',
  'LINK_SENT',
  'WRONG_CODE',
  'WEAK_PASSWORD',
  'WRONG_PASSWORD',
  'PASSWORD_TAKEN',
  'PASSWORDS_DIFFER',
  'INVALID_PHONE',
  'PHONE_FULL',
  'NEEDS_COUNTRY_CODE',
  'INVALID_PERMIT',
  'INVALID_DATE',
  'NOT_IN_PAST',
  'TOO_YOUNG',
  'MUST_AGREE',
  'LINK_EXPIRED',
  'INVALID_PIN',
  'WRONG_PIN',
] as const;

export type FieldCode = (typeof FIELD_CODES)[number];

export function isFieldCode(value: unknown): value is FieldCode {
  return FIELD_CODES.includes(value as FieldCode);
}

export interface ErrorBody {
  code: ErrorCode;
  message: string;
  fields?: Record<string, string>;
}
