export interface PushData {
  /** The deep link that a tap opens, such as `hayon://parcels/<id>`. */
  url: string;
}

export abstract class PushSender {
  /** Sends to each device of `userId`. Rejects when the push should be tried again. */
  abstract send(userId: string, title: string, body: string, data: PushData): Promise<void>;
}

/** For an operator who hosts no relay. */
export const DISABLED_PUSH_SENDER: PushSender = { send: () => Promise.resolve() };
