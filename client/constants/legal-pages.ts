/** The server's public pages, at `/legal/<name>`. */
export const LEGAL_PAGES = [
  'terms',
  'privacy',
  'cover',
  'prohibited-items',
  'delete-account',
  'notice',
] as const;
export type LegalPage = (typeof LEGAL_PAGES)[number];
