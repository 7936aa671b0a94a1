import { Platform } from 'react-native';

export const APP_NAME = 'Community Hub';

/** The web build is served beside its API. A phone build is given the address. */
export const API_URL: string =
  Platform.OS === 'web' ? '/api' : (process.env.EXPO_PUBLIC_API_URL ?? '');

/** What a proxy answers when the server behind it cannot be reached. */
export const GATEWAY_STATUSES = [502, 503, 504];

export const SERVICE_WORKER_PATH = '/service-worker.js';

/** Where a code's QR leads. */
export const CODE_PATH = '/code';

export const HOME_SCHEDULE_ITEMS = 3;
export const HOME_UPDATES = 2;
export const HOME_POSTS = 3;
export const HOME_SUGGESTIONS = 3;
/** The rest are one tap away. */
export const OTHER_DATES_SHOWN = 3;

/** How far back the phone looks through unread notices for news that still holds. */
export const MAX_UNREAD_NOTICES = 400;

/** Followed by a venue. It opens the phone's map app if there is one, and otherwise a web page. */
export const MAP_SEARCH_URL = 'https://www.google.com/maps/search/?api=1&query=';

/** As they are stored, by the key of their text. */
export const NATIONALITIES = {
  nationalityFilipino: 'Filipino',
  nationalityIndonesian: 'Indonesian',
  nationalityMyanmar: 'Myanmar',
  nationalityIndian: 'Indian',
  nationalitySriLankan: 'Sri Lankan',
} as const;

/** A card counts as in view from its first pixel. */
export const VIEWABILITY = { itemVisiblePercentThreshold: 0 } as const;

/** How many screens of a list are kept drawn. Rows are short, and her phone has little memory. */
export const LIST_SCREENS_DRAWN = 11;

export const DATE_RANGES = [
  'anyDate',
  'today',
  'thisWeek',
  'nextWeek',
  'thisMonth',
  'nextMonth',
] as const;
export type DateRange = (typeof DATE_RANGES)[number];

/** So that one that lasts months does not fill the strip of days. */
export const MOST_DAYS_OF_ONE_ACTIVITY = 14;

export const STACK_OPTIONS = {
  headerShown: false,
  // On the web a screen scrolls only with this, and a detached list loses her place.
  cardStyle: { flex: 1 },
  detachPreviousScreen: Platform.OS !== 'web',
} as const;
