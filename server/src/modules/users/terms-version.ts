/** Change it with any text in `modules/legal`, or any figure that those texts quote. */
export const TERMS_VERSION = '2027-01';
