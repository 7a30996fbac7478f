import { ChevronDown } from 'lucide-react';
import type { ComponentProps, ReactNode } from 'react';

interface SelectProps extends ComponentProps<'select'> {
  /** The label of each value. */
  options: Record<string, string>;
}

export function Select({ options, ...props }: SelectProps): ReactNode {
  return (
    <div className="relative flex items-center">
      <select className="form-control w-full appearance-none pr-9" {...props}>
        {Object.entries(options).map(([value, label]) => (
          <option key={value} value={value}>
            {label}
          </option>
        ))}
      </select>
      <ChevronDown size={16} className="pointer-events-none absolute right-3 text-muted" />
    </div>
  );
}
