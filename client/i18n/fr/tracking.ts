import type { tracking as english } from '../en/tracking';

export const tracking: typeof english = {};
