import type { cancellation as english } from '../en/cancellation';

export const cancellation: typeof english = {};
