/** Gives each reference at least five digits, so that none reads like a ticket number. */
const SEQUENCE_OFFSET = 10_000;

/** The short name of a parcel that users, e-mails and agents share, such as `HY-10042`. */
export function formatReference({ sequence }: { sequence: number }): string {
  return `HY-${SEQUENCE_OFFSET + sequence}`;
}

/** Returns the `sequence` that `text` refers to, with or without its prefix, hyphen or spaces. */
export function parseReference(text: string): number | undefined {
  const digits = /^(?:hy)?(\d{5,15})$/i.exec(text.replace(/[\s#\p{Dash}]/gu, ''))?.[1];
  return digits === undefined ? undefined : Number(digits) - SEQUENCE_OFFSET;
}
