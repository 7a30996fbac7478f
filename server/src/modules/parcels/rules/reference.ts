/** Gives each reference at least five digits, so that none reads like a ticket number. */
const SEQUENCE_OFFSET = 10_000;

/** The short name of a parcel that users, e-mails and agents share, such as `HY-10042`. */
export function formatReference({ sequence }: { sequence: number }): string {
  return `HY-${SEQUENCE_OFFSET + sequence}`;
}
