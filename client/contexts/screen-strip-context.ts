import { createContext, type ReactNode } from 'react';

/** What each `Screen` shows under its header, for a state that concerns the whole app. */
export const ScreenStripContext = createContext<ReactNode>(null);
