import { TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

export function DisputeLink({ parcelId }: { parcelId: string }): ReactNode {
  return (
    <Link
      to={`/disputes/${parcelId}`}
      className="flex min-h-11 items-center justify-center gap-2 rounded-xl bg-warning-tint px-4 font-semibold text-warning hover:brightness-95"
    >
      <TriangleAlert size={16} />
      View the dispute
    </Link>
  );
}
