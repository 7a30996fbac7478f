import type { ReactNode } from 'react';

/** The two columns of a page about one record. */
export function DetailLayout({
  aside,
  children,
}: {
  aside: ReactNode;
  children: ReactNode;
}): ReactNode {
  return (
    <div className="grid grid-cols-1 items-start gap-4 xl:grid-cols-[minmax(0,1fr)_21.25rem]">
      <div className="flex flex-col gap-4">{children}</div>
      <div className="flex flex-col gap-4">{aside}</div>
    </div>
  );
}

export function DetailSkeleton(): ReactNode {
  return (
    <>
      <div className="h-4 w-40 rounded-full bg-border" />
      <div className="mt-2.5 mb-4 h-7 w-72 rounded-full bg-border" />
      <DetailLayout aside={<div className="h-96 rounded-2xl border bg-card" />}>
        <div className="h-20 rounded-2xl border bg-card" />
        <div className="h-56 rounded-2xl border bg-card" />
        <div className="h-72 rounded-2xl border bg-card" />
      </DetailLayout>
    </>
  );
}
