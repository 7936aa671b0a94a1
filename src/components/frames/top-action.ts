import { createContext, type ReactElement } from 'react';

/** Stands at the top of every screen under it, of what stands in for them, and over their dialogs. */
export const TopAction = createContext<ReactElement | null>(null);
