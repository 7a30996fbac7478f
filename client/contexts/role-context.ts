import { createContext } from 'react';

import type { Role } from '@/constants/colors';

/** Colour follows the activity: green for sending, blue for everything else. */
export const RoleContext = createContext<Role>('driver');
