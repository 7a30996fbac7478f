import type { ReactNode } from 'react';

import { PageHeader } from '@/components/layout/PageHeader';
import { Card } from '@/components/ui/Card';
import { NotFoundState } from '@/components/ui/QueryView';

export function NotFoundPage(): ReactNode {
  return (
    <>
      <PageHeader title="Page not found" />
      <Card>
        <NotFoundState />
      </Card>
    </>
  );
}
