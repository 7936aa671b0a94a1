/** By user agent: Android's web view, Facebook, Instagram, LINE, WeChat, TikTok and Google's app. */
export const IN_APP_BROWSERS = /; wv\)|FBAN|FBAV|Instagram| Line\/|MicroMessenger|musical_ly|GSA\//;

/** And then only for an app on the home screen. */
export const FIRST_IOS_WITH_PUSH = 16.4;
