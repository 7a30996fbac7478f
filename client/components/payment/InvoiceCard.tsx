import type { ReactNode } from 'react';

import { getInvoice } from '@api/sdk.gen';
import type { Invoice } from '@api/types.gen';
import { useFileDownload } from '@/hooks/useFileDownload';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import { Card } from '../Card';
import { FactRow } from '../FactRow';
import { Icon } from '../Icon';
import { Spinner } from '../Spinner';

/** An invoice or a credit note. A tap shares its PDF. */
export function InvoiceCard({ invoice }: { invoice: Invoice }): ReactNode {
  const t = useTranslation();
  const { formatDate, formatExactEuros } = useFormatters();
  const downloadMutation = useFileDownload();

  function downloadInvoice(): void {
    if (!downloadMutation.isPending) {
      downloadMutation.mutate({
        fileName: `Hayon-${invoice.number}.pdf`,
        mimeType: 'application/pdf',
        sendRequest: (options) => getInvoice({ ...options, path: { invoiceId: invoice.id } }),
      });
    }
  }

  return (
    <Card padding="md" onPress={downloadInvoice}>
      <FactRow
        icon={invoice.kind === 'invoice' ? 'file-text' : 'corner-up-left'}
        title={t(`invoices.kinds.${invoice.kind}`, { number: invoice.number })}
        detail={[
          formatExactEuros(invoice.amountCents),
          formatDate(invoice.issuedAt, 'withYear'),
          invoice.parcelTitle,
        ].join(' · ')}
      >
        {downloadMutation.isPending ? <Spinner /> : <Icon name="download" color="accent" />}
      </FactRow>
    </Card>
  );
}
