import type { Helpline } from '@contract/charity';
import type { NewTicket } from '@contract/support';

import { type Tint, TINTS } from './categories';
import {
  Briefcase,
  HeartPulse,
  House,
  type Icon,
  MessageCircle,
  MessageSquare,
  Phone,
  Smile,
} from './icons';

export const TICKET_PICTURES: Record<NewTicket['category'], { icon: Icon; tint: Tint }> = {
  Employment: { icon: Briefcase, tint: TINTS.sky },
  Wellbeing: { icon: Smile, tint: TINTS.marigold },
  Health: { icon: HeartPulse, tint: TINTS.lagoon },
  Accommodation: { icon: House, tint: TINTS.coral },
  Other: { icon: MessageCircle, tint: TINTS.iris },
};

export const HELPLINE_ICONS: Record<Helpline['kind'], Icon> = {
  call: Phone,
  sms: MessageSquare,
  whatsapp: MessageCircle,
};

export const PHOTO = {
  /** Enough to read a payslip. */
  longestSide: 1800,
  bytes: 300_000,
  /** Tried in turn, until it is small enough. */
  qualities: [0.8, 0.65, 0.5, 0.35, 0.2],
  /** Width to height, in a thread. A document is upright. */
  shownRatio: 3 / 4,
  /** After a tap, so that small print can be read. */
  enlargedWidth: 900,
  /** Where expo-image-picker and expo-image-manipulator write, in the app's cache. */
  cacheFolders: ['ImagePicker', 'ImageManipulator'],
} as const;

export const PIN_KEYS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
] as const;

/** The web app's addresses that lead into Support, and where a quick exit goes. */
export const SUPPORT_PATHS = /^\/(support|tickets)\b/;
export const EXIT_PATH = '/activities';
