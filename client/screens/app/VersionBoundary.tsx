import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';

import { addVersionRejectionListener } from '@/api/http';
import { UpdateRequiredScreen } from './UpdateRequiredScreen';

/** Replaces `children` once the server refuses this version. The stored session and queues stay. */
export function VersionBoundary({ children }: PropsWithChildren): ReactNode {
  const [isRejected, setIsRejected] = useState(false);
  useEffect(() => addVersionRejectionListener(() => setIsRejected(true)), []);
  return isRejected ? <UpdateRequiredScreen /> : children;
}
