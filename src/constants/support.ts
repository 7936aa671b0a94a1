import type { Helpline } from '@contract/charity';
import type { Problem } from '@contract/problems';

import { type Icon, MessageCircle, MessageSquare, Phone } from './icons';

export const HELPLINE_ICONS: Record<Helpline['kind'], Icon> = {
  call: Phone,
  sms: MessageSquare,
  whatsapp: MessageCircle,
};

export const PROBLEM_SIZES = { tile: 112, row: 44, lead: 44 } as const;

/** On the way into the pictures, which anyone who opens Support sees. So none of them accuses anyone. */
export const LEAD_PROBLEMS: Problem[] = ['Sad', 'Sick'];

/** A card in the list shows this many of a ticket's problems, and counts the rest. */
export const PROBLEMS_ON_CARD = 2;

export const PHOTO = {
  type: 'image/jpeg',
  /** Enough to read a payslip, or a screenshot nine screens long. */
  pixels: 1800 * 1800,
  bytes: 300_000,
  /** Tried in turn, until it is small enough. */
  qualities: [0.8, 0.65, 0.5, 0.35, 0.2],
  /** Width to height, of its place in a thread. */
  shownRatio: 4 / 3,
  /** So that small print can be read. */
  enlargedWidth: 900,
  /** Where expo-image-picker and expo-image-manipulator write, in the app's cache. */
  cacheFolders: ['ImagePicker', 'ImageManipulator'],
} as const;

export const VOICE = {
  /** For a browser to record, the best first. An iPhone may not play Opus. */
  webTypes: ['audio/mp4;codecs=mp4a.40.2', 'audio/webm;codecs=opus'],
  /** A browser may ignore the bit rate. Its recording ends at this share of what the server takes. */
  fullShare: 0.9,
  phoneType: 'audio/mp4',
  sampleRate: 22_050,
  /** Where expo-audio records on Android and on iOS, in the app's cache. */
  cacheFolders: ['Audio', 'ExpoAudio'],
  /** An iPhone plays only a file, and knows its format by its name. */
  playedFile: 'ExpoAudio/played',
} as const;

export const AUDIO_EXTENSIONS: Record<string, string> = {
  'audio/mpeg': 'mp3',
  'audio/wav': 'wav',
  'audio/aac': 'aac',
  'audio/ogg': 'ogg',
  'audio/webm': 'webm',
  'audio/mp4': 'm4a',
};

/** She is at a thread's end, or a reply is in view, if it is no further off than this. */
export const CHAT_SLACK = 16;

export const PIN_KEYS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
] as const;

/** The web app's addresses that lead into Support, and where a quick exit goes. */
export const SUPPORT_PATHS = /^\/(support|tickets)\b/;
export const EXIT_PATH = '/activities';
