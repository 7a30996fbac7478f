import type { Operator } from './operator.js';

/** The settings that modules read. Each entry point builds its own. */
export abstract class ServerConfig {
  /** The origin at which users reach this server, for links in shared pages. */
  abstract readonly publicUrl: string;
  abstract readonly hmacSecret: string;
  abstract readonly operator: Operator;
  /** Where the app posts card numbers and IBANs: absolute, or relative to the API's URL. */
  abstract readonly paymentTokenUrl: string;
  abstract readonly minimumAppVersion: string;
  abstract readonly corsOrigins: (string | RegExp)[];
  abstract readonly trustedProxyCount: number;
}
