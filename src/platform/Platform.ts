import type { Feedback, Network, SecretStore, System } from './device';
import type { FileDialogs, FileStore } from './files';
import type { GeoidAssets } from './geoidAssets';
import type { SqlEngine } from './sql';

/** Everything that the app needs from the device. An entry point hands in an implementation. */
export interface Platform {
  sql: SqlEngine;
  files: FileStore;
  fileDialogs: FileDialogs;
  geoidAssets: GeoidAssets;
  feedback: Feedback;
  network: Network;
  secrets: SecretStore;
  system: System;
}
