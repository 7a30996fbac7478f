import type { shipment as english } from '../en/shipment';

export const shipment: typeof english = {};
