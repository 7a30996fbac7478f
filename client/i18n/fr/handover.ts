import type { handover as english } from '../en/handover';

export const handover: typeof english = {};
