import type { ReactNode } from 'react';

export function ReportProblemScreen(): ReactNode {
  return null;
}
