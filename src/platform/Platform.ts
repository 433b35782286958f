import type { BackgroundLocation } from './backgroundLocation';
import type { Compass } from './compass';
import type { Feedback, Network, SecretStore, System } from './device';
import type { FileDialogs, FileStore } from './files';
import type { GeoidAssets } from './geoidAssets';
import type { PhoneGps } from './location';
import type { MapTiles, MapViews } from './map';
import type { FormViews, Images, PhotoCamera } from './media';
import type { Printer } from './printer';
import type { SqlEngine } from './sql';
import type { Tiler } from './tiler';
import type { Bluetooth, Transports } from './transports';

/** Everything that the app needs from the device. An entry point hands in an implementation. */
export interface Platform {
  sql: SqlEngine;
  files: FileStore;
  fileDialogs: FileDialogs;
  geoidAssets: GeoidAssets;
  location: PhoneGps;
  backgroundLocation: BackgroundLocation;
  compass: Compass;
  transports: Transports;
  bluetooth: Bluetooth;
  camera: PhotoCamera;
  images: Images;
  formViews: FormViews;
  mapViews: MapViews;
  mapTiles: MapTiles;
  tiler: Tiler;
  printer: Printer;
  feedback: Feedback;
  network: Network;
  secrets: SecretStore;
  system: System;
}
