import type { parcelDetail as english } from '../en/parcelDetail';

export const parcelDetail: typeof english = {};
