export interface WmsSettings {
  version: '1.1.1' | '1.3.0';
  format: string;
  crsCode: string;
}
