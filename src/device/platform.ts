import 'react-native-gesture-handler';

import { reloadAppAsync } from 'expo';
import { openURL } from 'expo-linking';
import {
  AccessibilityInfo,
  Platform,
  type Role,
  Share,
  type ViewProps,
  type ViewStyle,
} from 'react-native';

import { API_URL } from '@/constants/app';
import type { Language } from '@contract/languages';

/** On a phone the navigator hides a covered screen, once it has slid away. */
export const coveredStyle: ViewStyle = {};

/** The phone's own. */
export const FONT_FAMILY: string | undefined = undefined;

/** A phone scales text with its font setting by itself. */
export function scalable(size: number): number {
  return size;
}

export function announce(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
}

/** A phone's screen reader picks its voice by itself. */
export function declareLanguage(_language: Language): void {}

/** A phone runs one copy of the app. */
export function watchOtherCopies(): void {}

/** A phone with no browser or dialler refuses. Where that matters, the screen gives another way. */
export function openOutside(url: string): void {
  openURL(url).catch(() => undefined);
}

export function restartApp(): void {
  void reloadAppAsync();
}

/** VoiceOver knows no tab, and would read one as plain text. */
export const TAB_ROLE: Role = Platform.OS === 'ios' ? 'button' : 'tab';
export const TAB_BAR_ROLE: ViewProps =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };

/** A mailed link opens the web app, never this one. */
export function useLinkFragment(): string {
  return '';
}

export function onSavedElsewhere(
  _listener: (name: string, text: string | null) => void,
): () => void {
  return () => undefined;
}

/** Where the web app is, for a link that someone without this app can open. */
export function webAddressOf(path: string): string {
  return API_URL.replace(/\/api$/, '') + path;
}

/** True if it could only be copied, which she must then be told. */
export async function shareLink(text: string, url: string): Promise<boolean> {
  await Share.share({ message: `${text}\n${url}` });
  return false;
}

/** A store installs the app only where it can run. */
export function startIfAble(start: () => void): void {
  start();
}

/** For a box as wide as its parent. `ratio` is width to height. */
export function shapeOf(ratio: number): Pick<ViewStyle, 'aspectRatio' | 'paddingTop'> {
  return { aspectRatio: ratio };
}

/** Whether a text input of several lines follows the height of its text. */
export const INPUT_GROWS_BY_ITSELF: boolean = true;

/** Whether asking for a permission may put the app in the background. */
export const ASKING_LEAVES_APP: boolean = true;
