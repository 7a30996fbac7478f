import type { ReactNode } from 'react';

/** A quoted `text`, whose author `caption` names. */
export function Statement({ text, caption }: { text: string; caption: string }): ReactNode {
  return (
    <figure className="rounded-xl bg-page px-4 py-3">
      <blockquote className="user-text">{text}</blockquote>
      <figcaption className="mt-1 text-xs text-muted">{caption}</figcaption>
    </figure>
  );
}
