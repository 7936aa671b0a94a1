import './device/polyfills';

import { registerRootComponent } from 'expo';

import { App } from './app';
import { guardHistory } from './device/discretion';
import { startIfAble, watchOtherCopies } from './device/platform';

startIfAble(() => {
  watchOtherCopies();
  guardHistory();
  registerRootComponent(App);
});
