import { stringify } from 'csv-stringify/sync';

/** An amount is written in euros, with two decimals. */
export type CsvCell = string | number | null | { cents: number };

/** Unless its text is quoted, a comma, a tab or a line feed starts a new cell in some spreadsheets. */
const SEPARATOR_IN_TEXT_PATTERN = /[\t\r\n]|,(?!\d+$)/;

/**
 * Writes CSV as a French spreadsheet expects it: a byte order mark, semicolons and decimal commas.
 * A text that starts like a formula gets a leading apostrophe; a negative number does not.
 */
export function formatCsv(rows: CsvCell[][]): Buffer {
  return Buffer.from(
    stringify(rows, {
      bom: true,
      delimiter: ';',
      record_delimiter: 'windows',
      escape_formulas: true,
      quoted_match: SEPARATOR_IN_TEXT_PATTERN,
      cast: {
        number: (value) => String(value).replace('.', ','),
        object: ({ cents }) => {
          const value = (Number(cents) / 100).toFixed(2).replace('.', ',');
          return value.startsWith('-') ? { value, escape_formulas: false } : value;
        },
      },
    }),
  );
}
