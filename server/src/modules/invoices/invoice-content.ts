import { parseCompanyId } from '../../common/company-id.js';
import type { Operator } from '../../config/operator.js';
import type { BillingDetailsRow, InvoiceContent } from '../../database/schema/invoices.js';
import type { ParcelRow } from '../../database/schema/parcels.js';
import type { UserRow } from '../../database/schema/users.js';
import { formatReference } from '../parcels/rules/reference.js';
import type { Quote } from '../payments/quote.js';

export function buildInvoiceContent(
  { name, legalForm, address, registration, vatNumber, vatPercent }: Operator,
  customer: InvoiceContent['customer'],
  parcel: ParcelRow,
  { serviceFeeCents, priceCents, coverFeeCents }: Quote,
): InvoiceContent {
  return {
    seller: { name, legalForm, address, registration, vatNumber },
    customer,
    parcel: {
      reference: formatReference(parcel),
      title: parcel.title,
      pickupTown: parcel.pickup.townName,
      dropTown: parcel.drop.townName,
    },
    serviceFeeCents,
    vatPercent,
    // The fee includes the VAT, so the total that the sender saw is unchanged.
    vatCents: Math.round((serviceFeeCents * vatPercent) / (100 + vatPercent)),
    priceCents,
    coverFeeCents,
    cancelledInvoice: null,
  };
}

export function toCustomer(user: UserRow, billing?: BillingDetailsRow): InvoiceContent['customer'] {
  return {
    name: billing?.name ?? user.displayName ?? '',
    address: billing ? `${billing.addressLine}, ${billing.postcode} ${billing.town}` : null,
    companyId: parseCompanyId(user.companyId ?? '') ?? null,
    vatNumber: billing?.vatNumber ?? null,
    isProfessional: user.accountType === 'professional',
  };
}
