export type WmsVersion = '1.1.1' | '1.3.0';

export interface WmsSettings {
  version: WmsVersion;
  format: string;
  /** As the server names it, such as `EPSG:900913` or `CRS:84`. */
  crsCode: string;
  /** The password is in the secret store. */
  username: string | null;
  attribution: string;
}

/** Everything that a GetMap request needs. */
export interface WmsSource extends WmsSettings {
  /** Without any WMS parameter or login. */
  serviceUrl: string;
  layerName: string;
}

export interface WmsLogin {
  username: string;
  password: string;
}

export interface WmsLayerOffer {
  name: string;
  title: string;
  /** The best of the offered systems, or `null` if Jalon knows none of them. */
  crsCode: string | null;
  attribution: string;
}

export interface WmsCapabilities {
  version: WmsVersion;
  title: string;
  formats: string[];
  layers: WmsLayerOffer[];
}
