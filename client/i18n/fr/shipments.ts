import type { shipments as english } from '../en/shipments';

export const shipments: typeof english = {};
