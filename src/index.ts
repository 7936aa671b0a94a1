import { registerRootComponent } from 'expo';

import { App } from './app';
import { guardHistory } from './device/discretion';
import { watchOtherCopies } from './device/platform';

watchOtherCopies();
guardHistory();
registerRootComponent(App);
