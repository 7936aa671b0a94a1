export { PUSH_CHANNEL } from '@contract/notices';

/** What she has answered on this phone. Until she has, no token is made. */
export const PUSH_CHOICES = ['on', 'off'] as const;
export type PushChoice = (typeof PUSH_CHOICES)[number];

/** A phone with no Google services, or no signal, may never give a token. */
export const PUSH_TOKEN_TIMEOUT_MS = 20_000;

/** The native part of expo-notifications that keeps whether to register with Expo by itself. */
export const REGISTRATION_MODULE = 'NotificationsServerRegistrationModule';
