const NO_BREAK_SPACE = '\u00A0';

/** Writes a French E.164 number in national notation, and leaves any other unchanged. */
export function formatPhone(phone: string): string {
  return phone.startsWith('+33')
    ? `0${phone.slice(3)}`.replace(/(\d\d)(?=\d)/g, `$1${NO_BREAK_SPACE}`)
    : phone;
}
