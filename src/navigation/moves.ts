import { CommonActions, createNavigationContainerRef } from '@react-navigation/native';

import type { RootRoutes } from './routes';

type RouteName = keyof RootRoutes;

export const navigator = createNavigationContainerRef<RootRoutes>();

const ENTRY_SCREENS: string[] = [
  'Welcome',
  'SignIn',
  'CreateAccount',
  'Claim',
  'ForgotPassword',
  'ResetPassword',
] satisfies RouteName[];

/** Drops every open screen, with whatever was typed in it. */
export function startOver(...names: RouteName[]): void {
  navigator.resetRoot({ index: names.length - 1, routes: names.map((name) => ({ name })) });
}

/** Returns to the screen that sent her to sign in, if `onlyTo` allows it, and otherwise to Home. */
export function returnAfterSignIn(replacedAccount: boolean, onlyTo?: RouteName[]): void {
  const state = navigator.getRootState();
  const routes = state?.routes.filter(({ name }) => !ENTRY_SCREENS.includes(name)) ?? [];
  const last = routes.at(-1);
  if (
    replacedAccount ||
    !state ||
    !last ||
    (onlyTo && !onlyTo.some((name) => name === last.name))
  ) {
    startOver('Tabs');
  } else {
    navigator.dispatch(CommonActions.reset({ ...state, routes, index: routes.length - 1 }));
  }
}
