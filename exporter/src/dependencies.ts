export interface GoogleConfig {
  /** An OAuth client of type "Desktop app". Only writing to Drive needs one. */
  clientId?: string;
  clientSecret?: string;
  authorizationUrl: string;
  tokenUrl: string;
  driveUrl: string;
  sheetsUrl: string;
}

export interface Logger {
  /** Progress and results, on standard output. */
  info(message: string): void;
  /** Warnings and errors, on standard error. */
  error(message: string): void;
}

/** What an entry point hands to the exporter. */
export interface ExporterDependencies {
  google: GoogleConfig;
  /** Holds the Google token and the cache of parsed months. */
  stateDirectory: string;
  /** The loopback port that a running exporter holds. */
  lockPort: number;
  logger: Logger;
  getTimestamp(): number;
  sleep(durationMs: number): Promise<void>;
  openBrowser(url: string): Promise<unknown>;
}
