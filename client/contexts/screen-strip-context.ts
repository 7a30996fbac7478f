import { createContext, type ReactNode } from 'react';

/** What every screen shows at its top, for a state that concerns the whole app. Null when there is none. */
export const ScreenStripContext = createContext<ReactNode>(null);
