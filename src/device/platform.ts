import 'react-native-gesture-handler';

import { openURL } from 'expo-linking';
import { AccessibilityInfo, type ViewStyle } from 'react-native';

import type { Language } from '@contract/languages';

/** On a phone the navigator hides a covered screen, once it has slid away. */
export const coveredStyle: ViewStyle = {};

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

export function openOutside(url: string): void {
  void openURL(url);
}

/** A mailed link opens the web app, never this one. */
export function useLinkFragment(): string {
  return '';
}
