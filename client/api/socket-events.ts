import type {
  ArrivalState,
  Banner,
  Message,
  MessageForm,
  MessageRefusal,
  ReadPosition,
  ReadReceipt,
  ResourceChange,
} from '@api/types.gen';

export interface ClientEvents {
  'session.ping': object;
  'message.send': MessageForm;
  'message.read': ReadPosition;
}

export interface ServerEvents {
  'session.ready': object;
  /** Emitted by `SessionSocket` itself. */
  'session.closed': object;
  'resource.changed': ResourceChange;
  'notification.new': Banner;
  'driver.position': ArrivalState;
  'message.ack': Message;
  'message.refused': MessageRefusal;
  'message.new': Message;
  'message.read': ReadReceipt;
}
