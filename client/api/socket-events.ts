import type { Banner, ResourceChange } from '@api/types.gen';

export interface ClientEvents {
  'session.ping': object;
}

export interface ServerEvents {
  'session.ready': object;
  /** Emitted by `SessionSocket` itself. */
  'session.closed': object;
  'resource.changed': ResourceChange;
  'notification.new': Banner;
}
