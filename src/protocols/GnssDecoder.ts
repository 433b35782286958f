export interface GnssDecoder {
  pushBytes(bytes: Uint8Array): void;
  /** Emits the epoch that still waits for more sentences. */
  flush(): void;
}
