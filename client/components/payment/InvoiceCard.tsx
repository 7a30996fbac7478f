import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { getInvoice } from '@api/sdk.gen';
import type { Invoice } from '@api/types.gen';
import { useFileDownload } from '@/hooks/useFileDownload';
import { useFormatters } from '@/hooks/useFormatters';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { IconDisc } from '../IconDisc';
import { Column, Row } from '../Stack';

/** An invoice or a credit note. A tap shares its PDF. */
export function InvoiceCard({ invoice }: { invoice: Invoice }): ReactNode {
  const t = useTranslation();
  const { accent } = useTheme();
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
      <Row gap="md">
        <IconDisc icon={invoice.kind === 'invoice' ? 'file-text' : 'corner-up-left'} />
        <Column grow>
          <AppText variant="subheading">
            {t(`invoices.kinds.${invoice.kind}`, { number: invoice.number })}
          </AppText>
          <AppText variant="small" color="muted" numberOfLines={2}>
            {[
              formatExactEuros(invoice.amountCents),
              formatDate(invoice.issuedAt, 'withYear'),
              invoice.parcelTitle,
            ].join(' · ')}
          </AppText>
        </Column>
        {downloadMutation.isPending ? (
          <ActivityIndicator color={accent.text} />
        ) : (
          <Icon name="download" color="accent" />
        )}
      </Row>
    </Card>
  );
}
