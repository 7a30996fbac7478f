import type { ReactNode } from 'react';

import { getStatement } from '@api/sdk.gen';
import { Button } from '@/components/Button';
import { Row } from '@/components/Stack';
import { useFileDownload } from '@/hooks/useFileDownload';
import { useTranslation } from '@/hooks/useTranslation';

const FORMATS = {
  pdf: { icon: 'file-text', mimeType: 'application/pdf' },
  csv: { icon: 'download', mimeType: 'text/csv' },
} as const;

interface StatementProps {
  span: 'year' | 'month';
  /** `2027` or `2027-03`. */
  period: string;
}

export function StatementButtons(props: StatementProps): ReactNode {
  return (
    <Row wrap gap="sm">
      <StatementButton {...props} format="pdf" />
      <StatementButton {...props} format="csv" />
    </Row>
  );
}

function StatementButton({
  span,
  period,
  format,
}: StatementProps & { format: keyof typeof FORMATS }): ReactNode {
  const t = useTranslation();
  const downloadMutation = useFileDownload();
  const { icon, mimeType } = FORMATS[format];
  return (
    <Button
      grow
      variant="outline"
      icon={icon}
      label={t(`statements.download.${span}`, { format: format.toUpperCase() })}
      isBusy={downloadMutation.isPending}
      onPress={() =>
        downloadMutation.mutate({
          fileName: `Hayon-${period}.${format}`,
          mimeType,
          sendRequest: (options) =>
            getStatement({ ...options, path: { period }, query: { format } }),
        })
      }
    />
  );
}
