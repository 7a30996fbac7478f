import type { Locale } from '../../common/locale.js';
import type { Operator } from '../../config/operator.js';

interface LegalSection {
  /** An anchor that the app links to. */
  id?: string;
  heading: string;
  items?: string[];
  paragraphs?: string[];
}

interface LegalText {
  title: string;
  introduction: string;
  sections: LegalSection[];
}

/** A text states no figure of its own: it imports the constant that the rule uses. */
export type LegalPage = Record<Locale, (operator: Operator) => LegalText>;
