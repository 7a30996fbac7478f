import type { ReactNode } from 'react';

export function PushPermissionNotice(_props: {
  reason: 'alerts' | 'offers' | 'messages';
}): ReactNode {
  return null;
}
