import type { QueryClient } from '@tanstack/react-query';

import type { SessionSocket } from '@/api/socket';
import type { FileStorage } from '@/platform/device-services';

export interface QueueDependencies {
  queryClient: QueryClient;
  socket: SessionSocket;
  fileStorage: FileStorage;
}
