// A door list is kept in its tab alone, and only while someone is signed in.

import { KEPT_LIST } from '@contract/back-office-storage';

export function forgetKeptLists(): void {
  for (const key of Object.keys(sessionStorage))
    if (key.startsWith(KEPT_LIST)) sessionStorage.removeItem(key);
}
