import type { posting as english } from '../en/posting';

export const posting: typeof english = {};
