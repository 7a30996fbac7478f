import { createReadStream } from 'node:fs';
import { Duplex, PassThrough, pipeline } from 'node:stream';
import { TextDecoderStream } from 'node:stream/web';
import { createGunzip } from 'node:zlib';

import { parse } from 'csv-parse';

/** The fields of a Base Adresse Nationale row that the gazetteer uses. */
export interface AddressRow {
  inseeCode: string;
  streetName: string;
  postcode: string | null;
  position: { latitude: number; longitude: number } | null;
}

const REQUIRED_COLUMNS = ['nom_voie', 'code_postal', 'code_insee', 'lon', 'lat'] as const;

/** The box around metropolitan France, in degrees. */
const DEGREE_RANGES = { lat: [41, 51.5], lon: [-5.5, 10] } as const;
const OVERSEAS_CODE_PATTERN = /^9[78]/;

type Column = (typeof REQUIRED_COLUMNS)[number];
type CsvRecord = Record<Column, string>;

/** Streams a Base Adresse Nationale CSV file, which is gzipped if `filePath` ends in `.gz`. */
export async function* readAddressFile(filePath: string): AsyncGenerator<AddressRow> {
  const parser = parse<AddressRow, CsvRecord>({
    bom: true,
    delimiter: ';',
    record_delimiter: ['\r\n', '\n', '\r'],
    ltrim: true,
    relax_quotes: true,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    columns: parseHeader,
    on_record: (record, { lines }) => parseRecord(record, lines),
  });
  const decompressor = filePath.toLowerCase().endsWith('.gz') ? createGunzip() : new PassThrough();
  const decoder = Duplex.fromWeb(new TextDecoderStream('utf-8', { fatal: true }));
  // A failure in any stage destroys the parser, so it is thrown by the iteration below.
  pipeline(createReadStream(filePath), decompressor, decoder, parser, () => undefined);

  try {
    yield* parser as AsyncIterable<AddressRow>;
  } catch (error) {
    throw new Error(`${filePath}: ${(error as Error).message}`, { cause: error });
  }
  if (parser.info.records === 0) {
    throw new Error(
      `${filePath}: no data rows; expected the columns ${REQUIRED_COLUMNS.join(', ')}`,
    );
  }
}

function parseHeader(header: string[]): Column[] {
  const columns = header.map((column) => column.trim().toLowerCase());
  const missingColumns = REQUIRED_COLUMNS.filter((column) => !columns.includes(column));
  if (missingColumns.length > 0) {
    throw new Error(
      `missing column ${missingColumns.join(', ')}; line 1 must be the Base Adresse Nationale header, separated by ";"`,
    );
  }
  return columns as Column[];
}

function parseRecord(record: CsvRecord, lineNumber: number): AddressRow {
  const createError = (column: Column, expected: string): Error =>
    new Error(
      `line ${lineNumber}: ${column} is ${JSON.stringify(record[column])}, expected ${expected}`,
    );

  const parseCode = (column: Column): string | null => {
    const code = record[column].trim().toUpperCase();
    if (code === '') {
      return null;
    }
    if (!/^(\d{1,2}|2A|2B)\d{3}$/.test(code)) {
      throw createError(column, 'a code of 5 characters');
    }
    // A spreadsheet drops the leading zero of departments 01 to 09.
    return code.padStart(5, '0');
  };

  const parseDegrees = (column: 'lat' | 'lon'): number | null => {
    const text = record[column].trim();
    if (text === '') {
      return null;
    }
    const degrees = Number(text.replace(',', '.'));
    const [min, max] = DEGREE_RANGES[column];
    if (!(degrees >= min && degrees <= max)) {
      throw createError(column, `degrees from ${min} to ${max}, in metropolitan France`);
    }
    return degrees;
  };

  const streetName = record.nom_voie
    .normalize('NFC')
    .replace(/[\s\p{Control}]+/gu, ' ')
    .trim();
  const inseeCode = parseCode('code_insee') ?? '';
  // The import skips an overseas row, so its position is no error.
  const isOverseas = OVERSEAS_CODE_PATTERN.test(inseeCode);
  const latitude = isOverseas ? null : parseDegrees('lat');
  const longitude = isOverseas ? null : parseDegrees('lon');
  return {
    inseeCode,
    streetName: streetName.charAt(0).toUpperCase() + streetName.slice(1),
    postcode: parseCode('code_postal'),
    position: latitude === null || longitude === null ? null : { latitude, longitude },
  };
}
