export interface AppConfig {
  /** The server's base URL, without a trailing slash. */
  apiUrl: string;
  supportEmail: string;
  appVersion: string;
}
