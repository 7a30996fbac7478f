import type { PropsWithChildren, ReactNode } from 'react';

export function SearchProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
