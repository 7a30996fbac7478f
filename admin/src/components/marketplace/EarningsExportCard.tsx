import { useMutation } from '@tanstack/react-query';
import { Download } from 'lucide-react';
import { type ReactNode, useState } from 'react';

import { exportDriverEarnings } from '@api/sdk.gen';
import { describeError } from '@/api/errors';
import { getToday } from '@/lib/format';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { FieldError } from '../ui/Field';
import { Select } from '../ui/Select';

const YEAR_COUNT = 5;

export function EarningsExportCard(): ReactNode {
  const currentYear = Number(getToday().slice(0, 4));
  const years = Array.from({ length: YEAR_COUNT }, (_, index) => String(currentYear - index));
  const [year, setYear] = useState(currentYear);
  const downloadMutation = useMutation({ mutationFn: downloadEarnings });
  return (
    <Card title="Drivers’ yearly earnings">
      <p className="text-muted">
        One row for each driver, by quarter, for tax reporting. The file holds personal data, so
        each download goes into the audit log.
      </p>
      <div className="flex flex-wrap gap-2">
        <Select
          aria-label="Year"
          options={Object.fromEntries(years.map((option) => [option, option]))}
          value={year}
          onChange={({ target }) => setYear(Number(target.value))}
        />
        <Button
          icon={Download}
          isBusy={downloadMutation.isPending}
          onClick={() => downloadMutation.mutate(year)}
        >
          Download CSV
        </Button>
      </div>
      <FieldError
        message={downloadMutation.error ? describeError(downloadMutation.error) : undefined}
      />
    </Card>
  );
}

/** The file needs the bearer header, which a link cannot send. A blob keeps its byte order mark. */
async function downloadEarnings(year: number): Promise<void> {
  const { data } = await exportDriverEarnings({ query: { year }, responseType: 'blob' });
  const link = document.createElement('a');
  link.href = URL.createObjectURL(data);
  link.download = `driver-earnings-${year}.csv`;
  link.click();
  URL.revokeObjectURL(link.href);
}
