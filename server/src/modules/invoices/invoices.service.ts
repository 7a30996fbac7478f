import { Injectable } from '@nestjs/common';

import { toCalendarDate } from '../../common/calendar.js';
import { Clock } from '../../common/clock.js';
import { ApiError } from '../../common/errors/api-error.js';
import type { GeneratedFile } from '../../common/generated-file.js';
import { type Page, toPage } from '../../common/pagination.js';
import { ServerConfig } from '../../config/server-config.js';
import { Database } from '../../database/database.js';
import type { InvoiceContent, InvoiceKind, InvoiceRow } from '../../database/schema/invoices.js';
import type { ParcelRow } from '../../database/schema/parcels.js';
import type { UserRow } from '../../database/schema/users.js';
import type { AttachmentReference } from '../notifications/notification.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { PaymentsService } from '../payments/payments.service.js';
import { UsersRepository } from '../users/users.repository.js';
import { UsersService } from '../users/users.service.js';
import { buildInvoiceContent, toCustomer } from './invoice-content.js';
import { renderInvoicePdf } from './invoice-pdf.js';
import { InvoicesRepository } from './invoices.repository.js';
import type {
  BillingDetailsForm,
  BillingSettings,
  Invoice,
  InvoiceQuery,
} from './invoices.schemas.js';

/** For "facture" and "avoir". Each kind has its own series. */
const NUMBER_PREFIXES: Record<InvoiceKind, string> = { invoice: 'F', credit_note: 'AV' };

@Injectable()
export class InvoicesService {
  /** Refers to the PDF of an invoice, for the e-mail of a notification. */
  readonly createAttachment: (invoiceId: string) => AttachmentReference;

  constructor(
    private readonly repository: InvoicesRepository,
    private readonly payments: PaymentsService,
    private readonly users: UsersService,
    private readonly usersRepository: UsersRepository,
    private readonly database: Database,
    private readonly config: ServerConfig,
    private readonly clock: Clock,
    notifications: NotificationsService,
  ) {
    this.createAttachment = notifications.createAttachmentSource('invoice', (user, invoiceId) =>
      this.renderInvoice(user, invoiceId),
    );
  }

  /** Invoices the service fee of `parcel`, in the transaction that books it. */
  async issueInvoice(parcel: ParcelRow): Promise<InvoiceRow> {
    const customer = toCustomer(
      await this.usersRepository.getUser(parcel.senderId),
      await this.repository.findBillingDetails(parcel.senderId),
    );
    const quote = await this.payments.getPaidQuote(parcel);
    const content = buildInvoiceContent(this.config.operator, customer, parcel, quote);
    return this.issueDocument('invoice', parcel, content);
  }

  /** Cancels the invoice of `parcel`. A booking made by release 1.0 has none. */
  async issueCreditNote(parcel: ParcelRow): Promise<void> {
    const invoice = await this.repository.findParcelInvoice(parcel.id);
    if (invoice) {
      const cancelledInvoice = { number: invoice.number, date: toCalendarDate(invoice.issuedAt) };
      await this.issueDocument('credit_note', parcel, { ...invoice.content, cancelledInvoice });
    }
  }

  async listInvoices(userId: string, query: InvoiceQuery): Promise<Page<Invoice>> {
    return toPage(await this.repository.listInvoices(userId, query), query, toInvoice);
  }

  async renderInvoice(
    user: Pick<UserRow, 'id' | 'locale'>,
    invoiceId: string,
  ): Promise<GeneratedFile> {
    const invoice = await this.repository.findInvoice(invoiceId);
    if (invoice?.userId !== user.id) {
      throw new ApiError('not_found', `User ${user.id} has no invoice ${invoiceId}.`);
    }
    return renderInvoicePdf(invoice, user.locale);
  }

  async getBillingSettings(userId: string): Promise<BillingSettings> {
    return { details: (await this.repository.findBillingDetails(userId)) ?? null };
  }

  updateBillingDetails(userId: string, form: BillingDetailsForm): Promise<void> {
    return this.database.runInTransaction(async () => {
      await this.users.lockExistingUser(userId);
      await this.repository.upsertBillingDetails({ ...form, userId });
    });
  }

  private async issueDocument(
    kind: InvoiceKind,
    parcel: ParcelRow,
    content: InvoiceContent,
  ): Promise<InvoiceRow> {
    const serialNumber = await this.repository.incrementCounter(kind);
    return this.repository.insertInvoice({
      kind,
      number: `${NUMBER_PREFIXES[kind]}-${String(serialNumber).padStart(6, '0')}`,
      userId: parcel.senderId,
      parcelId: parcel.id,
      content,
      issuedAt: this.clock.now(),
    });
  }
}

function toInvoice({ id, kind, number, parcelId, content, issuedAt }: InvoiceRow): Invoice {
  const amountCents = kind === 'invoice' ? content.serviceFeeCents : -content.serviceFeeCents;
  return { id, kind, number, parcelId, parcelTitle: content.parcel.title, amountCents, issuedAt };
}
