import { toCalendarDate } from '../../common/calendar.js';
import { formatCompanyId } from '../../common/company-id.js';
import type { GeneratedFile } from '../../common/generated-file.js';
import { formatExactEuros, formatNumericDate, type Locale } from '../../common/locale.js';
import { type PdfCell, PdfWriter } from '../../common/pdf/pdf-writer.js';
import type { InvoiceContent, InvoiceRow } from '../../database/schema/invoices.js';
import { INVOICE_TEXTS } from './invoice-texts.js';

/** Prints only what `invoice` stores, so the document never changes. */
export async function renderInvoicePdf(
  invoice: InvoiceRow,
  locale: Locale,
): Promise<GeneratedFile> {
  const { kind, number, content, issuedAt } = invoice;
  const { name, legalForm, registration } = content.seller;
  const writer = new PdfWriter({
    title: INVOICE_TEXTS[locale].titles[kind],
    subtitle: number,
    footer: [name, legalForm, registration].join(' · '),
    locale,
    createdAt: issuedAt,
  });
  writeParties(writer, content, locale);
  writeDates(writer, invoice, locale);
  await writeServiceFee(writer, invoice, locale);
  if (kind === 'invoice') {
    await writeCollectedSums(writer, content, locale);
  }
  listMentions(invoice, locale).forEach((mention) => writer.writeParagraph(mention, 'note'));
  return writer.finishFile(`Hayon-${number}.pdf`);
}

function writeParties(
  writer: PdfWriter,
  { seller, customer }: InvoiceContent,
  locale: Locale,
): void {
  const texts = INVOICE_TEXTS[locale];
  const writeColumns = (columns: (string | undefined)[], style?: PdfCell['style']): void =>
    writer.writeRow(columns.map((text = '') => ({ text, width: 0.5, style })));
  const sellerLines = [
    seller.address,
    seller.registration,
    formatCompanyId(seller.vatNumber, locale),
  ];
  const customerIds = [...new Set([customer.companyId, customer.vatNumber])];
  const customerLines = [
    customer.address,
    ...customerIds.map((id) => id && formatCompanyId(id, locale)),
  ].filter((line) => line !== null);

  writeColumns([texts.seller, texts.customer], 'label');
  writeColumns([seller.name, customer.name], 'strong');
  sellerLines.forEach((line, index) => writeColumns([line, customerLines[index]]));
  writer.skipLines(1.5);
}

function writeDates(writer: PdfWriter, { content, issuedAt }: InvoiceRow, locale: Locale): void {
  const texts = INVOICE_TEXTS[locale];
  const issueDate = toCalendarDate(issuedAt);
  const serviceDate = content.cancelledInvoice?.date ?? issueDate;
  const { reference, title, pickupTown, dropTown } = content.parcel;
  const writeColumns = (columns: string[], style?: PdfCell['style']): void =>
    writer.writeRow(columns.map((text, index) => ({ text, width: index < 2 ? 0.25 : 0.5, style })));

  writeColumns([texts.issueDate, texts.serviceDate, texts.reference], 'label');
  writeColumns([
    formatNumericDate(issueDate),
    formatNumericDate(serviceDate),
    `${reference} · ${title}`,
  ]);
  writeColumns(['', '', `${pickupTown} → ${dropTown}`]);
  writer.skipLines(1.5);
}

async function writeServiceFee(
  writer: PdfWriter,
  { kind, content }: InvoiceRow,
  locale: Locale,
): Promise<void> {
  const texts = INVOICE_TEXTS[locale];
  const formatAmount = (cents: number): string =>
    formatExactEuros(kind === 'invoice' ? cents : -cents, locale);
  const netAmount = formatAmount(content.serviceFeeCents - content.vatCents);
  const vatRate = `${content.vatPercent.toLocaleString(locale)}\u00A0%`;

  await writer.writeTable(
    [
      { text: texts.description, width: 0.5 },
      { text: texts.quantity, width: 0.14 },
      { text: texts.vatRate, width: 0.14 },
      { text: texts.unitPrice, width: 0.22, isRightAligned: true },
    ],
    [[texts.serviceFee, '1', vatRate, netAmount]],
  );
  writer.writeTotal(texts.netTotal, netAmount);
  writer.writeTotal(`${texts.vatRate} ${vatRate}`, formatAmount(content.vatCents));
  writer.writeTotal(texts.grossTotal, formatAmount(content.serviceFeeCents), 'total');
  writer.skipLines(2);
}

async function writeCollectedSums(
  writer: PdfWriter,
  content: InvoiceContent,
  locale: Locale,
): Promise<void> {
  const texts = INVOICE_TEXTS[locale];
  const { priceCents, coverFeeCents, serviceFeeCents } = content;
  const rows = [[texts.price, formatExactEuros(priceCents, locale)]];
  if (coverFeeCents > 0) {
    rows.push([texts.cover, formatExactEuros(coverFeeCents, locale)]);
  }
  await writer.writeTable(
    [
      { text: texts.collectedSums, width: 0.78 },
      { text: texts.amount, width: 0.22, isRightAligned: true },
    ],
    rows,
  );
  const paidCents = priceCents + coverFeeCents + serviceFeeCents;
  writer.writeTotal(texts.paidTotal, formatExactEuros(paidCents, locale), 'strong');
  writer.skipLines(2);
}

function listMentions({ content, issuedAt }: InvoiceRow, locale: Locale): string[] {
  const texts = INVOICE_TEXTS[locale];
  if (content.cancelledInvoice) {
    const { number, date } = content.cancelledInvoice;
    return [texts.category, texts.describeCancellation(number, formatNumericDate(date))];
  }
  return [
    texts.category,
    texts.describePayment(formatNumericDate(toCalendarDate(issuedAt))),
    ...(content.customer.isProfessional ? [texts.latePayment] : []),
  ];
}
