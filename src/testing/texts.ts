import { en } from '../i18n/en';
import { id } from '../i18n/id';
import { my } from '../i18n/my';
import { ta } from '../i18n/ta';
import { tl } from '../i18n/tl';

export const TEXTS = { en, id, tl, my, ta };
