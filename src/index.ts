import { registerRootComponent } from 'expo';

import { App } from './app';
import { watchOtherCopies } from './device/platform';

watchOtherCopies();
registerRootComponent(App);
