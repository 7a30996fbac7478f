/** The settings that modules read. Each entry point builds its own. */
export abstract class ServerConfig {
  /** The origin at which users reach this server, for links in shared pages. */
  abstract readonly publicUrl: string;
  abstract readonly hmacSecret: string;
  /** Where the app posts card numbers and IBANs: absolute, or relative to the API's URL. */
  abstract readonly paymentTokenUrl: string;
  abstract readonly minimumAppVersion: string;
  abstract readonly corsOrigins: (string | RegExp)[];
  abstract readonly trustedProxyCount: number;
}
