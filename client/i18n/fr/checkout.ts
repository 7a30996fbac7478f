import type { checkout as english } from '../en/checkout';

export const checkout: typeof english = {};
