interface TextSegment {
  text: string;
  /** Always an `http`, `https` or `tel` URL. */
  url?: string;
}

/** Closing punctuation belongs to the sentence, not to the address. */
const WEB_ADDRESS = /\b(?:https?:\/\/|www\.)[^\s<>"]*[^\s<>".,;:!?)\]»”’']/;
/** A French number, or any number with a country prefix. */
const PHONE_NUMBER = /\b0[1-9](?:[^\S\n]?[.-]?\d\d){4}\b|\+[1-9](?:[^\S\n]?[.-]?\d){7,13}\b/;
const LINK = new RegExp(`(${WEB_ADDRESS.source}|${PHONE_NUMBER.source})`, 'i');

export function splitLinks(text: string): TextSegment[] {
  // With one capturing group, `split` puts the matches at the odd indexes.
  return text
    .split(LINK)
    .map((part, index) => (index % 2 === 1 ? { text: part, url: toUrl(part) } : { text: part }))
    .filter((segment) => segment.text !== '');
}

function toUrl(link: string): string {
  if (/^[+\d]/.test(link)) {
    return `tel:${link.replace(/[^+\d]/g, '')}`;
  }
  // Android matches a scheme by case, and keyboards capitalize a message's first letter.
  return /^www/i.test(link)
    ? `https://${link}`
    : link.replace(/^https?/i, (scheme) => scheme.toLowerCase());
}
