import { Logger } from '@nestjs/common';
import pg from 'pg';

const RECONNECT_DELAY_MS = 1000;

interface ChannelListenerOptions {
  databaseUrl: string;
  handlersByChannel: Record<string, (payload: string) => void>;
  /** Called each time listening starts. Notifications sent before that moment were missed. */
  onListening: () => void;
}

/** Holds one PostgreSQL connection in `LISTEN` mode, and reopens it when it drops. */
export class ChannelListener {
  private readonly logger = new Logger(ChannelListener.name);
  private client?: pg.Client;
  private reconnectTimer?: NodeJS.Timeout;
  private isStopped = false;

  constructor(private readonly options: ChannelListenerOptions) {}

  async start(): Promise<void> {
    const { databaseUrl, handlersByChannel, onListening } = this.options;
    const client = new pg.Client({ connectionString: databaseUrl, keepAlive: true });
    this.client = client;
    client.on('notification', ({ channel, payload = '' }) => handlersByChannel[channel]?.(payload));
    client.on('error', (error) => this.logger.warn(`Connection lost: ${error.message}`));
    client.once('end', () => this.scheduleReconnect());
    try {
      await client.connect();
      for (const channel of Object.keys(handlersByChannel)) {
        await client.query(`listen ${pg.escapeIdentifier(channel)}`);
      }
      onListening();
    } catch (error) {
      this.logger.warn(`Cannot listen: ${String(error)}`);
      await client.end();
    }
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.reconnectTimer);
    await this.client?.end();
  }

  private scheduleReconnect(): void {
    if (!this.isStopped) {
      this.reconnectTimer = setTimeout(() => void this.start(), RECONNECT_DELAY_MS);
    }
  }
}
