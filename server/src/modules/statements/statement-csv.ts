import { type CsvCell, formatCsv } from '../../common/csv.js';
import type { GeneratedFile } from '../../common/generated-file.js';
import { formatNumericDate, type Locale } from '../../common/locale.js';
import { isInCategory, type Statement } from './statement.js';
import { STATEMENT_TEXTS } from './statement-texts.js';

/** Has no row of totals, so that a spreadsheet can sum and filter its columns. */
export function renderStatementCsv({ period, lines }: Statement, locale: Locale): GeneratedFile {
  const texts = STATEMENT_TEXTS[locale];
  const header = [
    texts.date,
    texts.kind,
    texts.reference,
    texts.parcel,
    texts.pickupTown,
    texts.dropTown,
    `${texts.amount} (€)`,
    `${texts.earnedAmount} (€)`,
  ];
  const rows = lines.map((line): CsvCell[] => [
    formatNumericDate(line.date),
    texts.kinds[line.kind],
    line.parcel?.reference ?? null,
    line.parcel?.title ?? null,
    line.parcel?.pickupTown ?? null,
    line.parcel?.dropTown ?? null,
    { cents: line.amountCents },
    isInCategory(line, 'earnings') ? { cents: line.amountCents } : null,
  ]);
  return {
    filename: `Hayon-${period}.csv`,
    contentType: 'text/csv; charset=utf-8',
    content: formatCsv([header, ...rows]),
  };
}
