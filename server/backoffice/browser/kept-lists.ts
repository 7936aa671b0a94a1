// A door list is kept in its tab alone, and only while someone is signed in.

export const KEPT_LIST = 'keptList ';

export function forgetKeptLists(): void {
  for (const key of Object.keys(sessionStorage))
    if (key.startsWith(KEPT_LIST)) sessionStorage.removeItem(key);
}
