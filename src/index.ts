import './device/polyfills';

import { registerRootComponent } from 'expo';

import { App } from './app';
import { guardHistory } from './device/discretion';
import { watchOpeningLink } from './device/opening-link';
import { startIfAble, watchOtherCopies } from './device/platform';

startIfAble(() => {
  watchOtherCopies();
  guardHistory();
  watchOpeningLink();
  registerRootComponent(App);
});
