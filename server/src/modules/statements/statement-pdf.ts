import { toCalendarDate } from '../../common/calendar.js';
import { formatCompanyId, parseCompanyId } from '../../common/company-id.js';
import type { GeneratedFile } from '../../common/generated-file.js';
import { formatExactEuros, formatNumericDate, type Locale } from '../../common/locale.js';
import { PdfWriter } from '../../common/pdf/pdf-writer.js';
import type { Operator } from '../../config/operator.js';
import type { UserRow } from '../../database/schema/users.js';
import { type Statement, type StatementLine, sumLines } from './statement.js';
import { STATEMENT_TEXTS } from './statement-texts.js';

export async function renderStatementPdf(
  statement: Statement,
  user: UserRow,
  operator: Operator,
  now: Date,
): Promise<GeneratedFile> {
  const { locale } = user;
  const texts = STATEMENT_TEXTS[locale];
  const writer = new PdfWriter({
    title: texts.title,
    subtitle: `${formatNumericDate(statement.startDate)} – ${formatNumericDate(statement.endDate)}`,
    footer: [operator.name, operator.address, operator.registration].join(' · '),
    locale,
    createdAt: now,
  });
  writeHolder(writer, user, now);
  writeTotals(writer, statement, locale);
  writer.writeParagraph(texts.taxNotice, 'note');
  writer.skipLines(1.5);
  if (statement.lines.length === 0) {
    writer.writeParagraph(texts.noLines);
  } else {
    await writeLines(writer, statement.lines, locale);
  }
  return writer.finishFile(`Hayon-${statement.period}.pdf`);
}

function writeHolder(writer: PdfWriter, user: UserRow, now: Date): void {
  const texts = STATEMENT_TEXTS[user.locale];
  writer.writeRow([
    { text: texts.driver, width: 0.5, style: 'label' },
    { text: texts.issueDate, width: 0.5, style: 'label' },
  ]);
  writer.writeRow([
    { text: user.displayName ?? '', width: 0.5, style: 'strong' },
    { text: formatNumericDate(toCalendarDate(now)), width: 0.5 },
  ]);
  const companyId = parseCompanyId(user.companyId ?? '');
  writer.writeParagraph(companyId ? formatCompanyId(companyId, user.locale) : '');
}

function writeTotals(writer: PdfWriter, statement: Statement, locale: Locale): void {
  const { lines, openingBalanceCents } = statement;
  const texts = STATEMENT_TEXTS[locale];
  const formatAmount = (cents: number): string => formatExactEuros(cents, locale);
  const deliveryCount = lines.filter(({ kind }) => kind === 'earning').length;

  writer.writeTotal(texts.deliveryCount, deliveryCount.toLocaleString(locale));
  writer.writeTotal(texts.openingBalance, formatAmount(openingBalanceCents));
  writer.writeTotal(texts.earnings, formatAmount(sumLines(lines, 'earnings')), 'total');
  writer.writeTotal(texts.transfers, formatAmount(sumLines(lines, 'transfers')));
  if (sumLines(lines, 'other') !== 0) {
    writer.writeTotal(texts.other, formatAmount(sumLines(lines, 'other')));
  }
  writer.writeTotal(
    texts.closingBalance,
    formatAmount(openingBalanceCents + sumLines(lines)),
    'strong',
  );
  writer.skipLines(1.5);
}

function writeLines(writer: PdfWriter, lines: StatementLine[], locale: Locale): Promise<void> {
  const texts = STATEMENT_TEXTS[locale];
  return writer.writeTable(
    [
      { text: texts.date, width: 0.14 },
      { text: texts.kind, width: 0.19 },
      { text: texts.reference, width: 0.14 },
      { text: texts.parcel, width: 0.39 },
      { text: texts.amount, width: 0.14, isRightAligned: true },
    ],
    lines.map(({ date, kind, parcel, amountCents }) => [
      formatNumericDate(date),
      texts.kinds[kind],
      parcel?.reference ?? '',
      parcel ? `${parcel.title} · ${parcel.pickupTown} → ${parcel.dropTown}` : '',
      formatExactEuros(amountCents, locale),
    ]),
  );
}
