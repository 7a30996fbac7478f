export const parcelDetail = {};
