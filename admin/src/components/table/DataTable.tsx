import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

export interface Column<Row> {
  header: string;
  renderCell: (row: Row) => ReactNode;
  /** Applies to the header and to each cell. */
  className?: string;
}

export interface DataTableProps<Row> {
  label: string;
  columns: Column<Row>[];
  rows: Row[];
  getRowKey: (row: Row) => string;
}

export function DataTable<Row>({
  label,
  columns,
  rows,
  getRowKey,
}: DataTableProps<Row>): ReactNode {
  return (
    <div className="overflow-x-auto">
      <table aria-label={label} className="w-full text-left">
        <thead className="bg-page text-xs whitespace-nowrap text-muted">
          <tr>
            {columns.map(({ header, className }) => (
              <th key={header} scope="col" className={clsx('px-4 py-2.5 font-semibold', className)}>
                {header}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map((row) => (
            <tr key={getRowKey(row)} className="relative border-t has-data-row-link:hover:bg-page">
              {columns.map(({ header, renderCell, className }) => (
                <td key={header} className={clsx('px-4 py-3', className)}>
                  {renderCell(row)}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}

interface RowLinkProps {
  to: string;
  title: string;
  subtitle: string | null;
  image?: ReactNode;
}

/** A row's first cell. Its link covers the whole row. */
export function RowLink({ to, title, subtitle, image }: RowLinkProps): ReactNode {
  return (
    <div className="flex min-w-48 items-center gap-3">
      {image}
      <div className="grid">
        <Link
          to={to}
          data-row-link
          className="truncate rounded-sm font-semibold after:absolute after:inset-0"
        >
          {title}
        </Link>
        <p className="truncate text-muted">{subtitle}</p>
      </div>
    </div>
  );
}
