import { findCrsByEpsgCode } from '@/domain/geodesy/crs';
import type { Crs } from '@/domain/geodesy/types';
import type { Bounds } from '@/domain/geometry/types';
import type { Layer } from '@/domain/layers/types';
import type { ImageSize } from '@/domain/media/types';

import type { WmsLogin, WmsSource } from './types';

export const WMS_IMAGE_FORMATS = ['image/png', 'image/jpeg'];

export const TILE_SIZE_PX = 256;

const WEB_MERCATOR_CODES = ['EPSG:3857', 'EPSG:900913', 'EPSG:102100'];

const WMS_PARAMETER_PATTERN =
  /^(service|request|version|layers?|styles?|[cs]rs|bbox|width|height|format|transparent|exceptions|query_layers|info_format|[ijxy])$/i;

const CREDENTIAL_PARAMETER_PATTERN =
  /^(user(name)?|login|pass|pwd|mdp|auth(orization)?|sig(nature)?|jwt|[\w-]*(password|passwd|key|token|secret))=/i;

function toAbsoluteUrl(pastedText: string): string {
  const text = pastedText.trim().replaceAll('&amp;', '&');
  return /^\w+:\/\//.test(text) ? text : `https://${text}`;
}

export function isServiceUrl(pastedText: string): boolean {
  const url = toAbsoluteUrl(pastedText);
  return /^https?:\/\/[^\s/]+(\/|$)/i.test(url) && URL.canParse(url);
}

/** A pasted login may hold a bare `%`, on which `decodeURIComponent` throws. */
function decodeLoginPart(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}

/** Takes any URL of a service, as pasted. It keeps parameters such as `map` or an API key. */
export function parseServiceUrl(pastedText: string): {
  serviceUrl: string;
  login: WmsLogin | null;
} {
  const url = new URL(toAbsoluteUrl(pastedText));
  const ownParameters = url.search
    .slice(1)
    .split('&')
    .filter(
      (parameter) => parameter !== '' && !WMS_PARAMETER_PATTERN.test(parameter.replace(/=.*/, '')),
    );
  const query = ownParameters.length === 0 ? '' : `?${ownParameters.join('&')}`;
  const login = {
    username: decodeLoginPart(url.username),
    password: decodeLoginPart(url.password),
  };
  return {
    serviceUrl: url.origin + url.pathname + query,
    login: login.username === '' ? null : login,
  };
}

function getRequestPrefix(serviceUrl: string): string {
  return `${serviceUrl}${serviceUrl.includes('?') ? '&' : '?'}SERVICE=WMS&`;
}

export function buildCapabilitiesUrl(serviceUrl: string): string {
  // A server that has only 1.1.1 answers in that version.
  return `${getRequestPrefix(serviceUrl)}REQUEST=GetCapabilities&VERSION=1.3.0`;
}

export function isWebMercator(wmsCrsCode: string): boolean {
  return WEB_MERCATOR_CODES.includes(wmsCrsCode);
}

export function findWmsCrs(wmsCrsCode: string): Crs | undefined {
  const epsgCode = wmsCrsCode === 'CRS:84' ? 4326 : Number(/^EPSG:(\d+)$/.exec(wmsCrsCode)?.[1]);
  return findCrsByEpsgCode(isWebMercator(wmsCrsCode) ? 3857 : epsgCode) ?? undefined;
}

/** Prefers Web Mercator, which the map can tile and cache, and then longitude and latitude. */
export function chooseWmsCrs(offeredCodes: string[]): string | undefined {
  const preferredCodes = [...WEB_MERCATOR_CODES, 'EPSG:4326', 'CRS:84'];
  return (
    preferredCodes.find((code) => offeredCodes.includes(code)) ?? offeredCodes.find(findWmsCrs)
  );
}

function buildGetMapUrl(
  source: WmsSource,
  bboxText: string,
  { widthPx, heightPx }: ImageSize,
): string {
  const parameters = {
    REQUEST: 'GetMap',
    VERSION: source.version,
    LAYERS: source.layerName,
    STYLES: '',
    FORMAT: source.format,
    TRANSPARENT: source.format === 'image/jpeg' ? 'FALSE' : 'TRUE',
    [source.version === '1.3.0' ? 'CRS' : 'SRS']: source.crsCode,
    WIDTH: widthPx,
    HEIGHT: heightPx,
  };
  // A comma separates the names of several layers.
  const query = Object.entries(parameters).map(
    ([name, value]) => `${name}=${encodeURIComponent(value).replaceAll('%2C', ',')}`,
  );
  return `${getRequestPrefix(source.serviceUrl)}${query.join('&')}&BBOX=${bboxText}`;
}

export function buildWmsTileUrlTemplate(source: WmsSource): string {
  return buildGetMapUrl(source, '{bbox-epsg-3857}', {
    widthPx: TILE_SIZE_PX,
    heightPx: TILE_SIZE_PX,
  });
}

/** `bounds` are in the CRS of `source`, with the easting or the longitude first. */
export function buildWmsImageUrl(source: WmsSource, bounds: Bounds, size: ImageSize): string {
  const [minX, minY, maxX, maxY] = bounds;
  const isLatitudeFirst =
    source.version === '1.3.0' &&
    source.crsCode !== 'CRS:84' &&
    findWmsCrs(source.crsCode)?.isGeographic;
  return buildGetMapUrl(
    source,
    (isLatitudeFirst ? [minY, minX, maxY, maxX] : bounds).join(','),
    size,
  );
}

export function findWmsSource({ sourceUri, wmsLayer, wmsSettings }: Layer): WmsSource | undefined {
  return wmsSettings && sourceUri && wmsLayer
    ? { ...wmsSettings, serviceUrl: sourceUri, layerName: wmsLayer }
    : undefined;
}

/** Returns the layer without its WMS user name, and without the credentials in its URL query. */
export function removeWmsCredentials(layer: Layer): Layer {
  const { sourceUri, wmsSettings } = layer;
  if (!sourceUri || !wmsSettings) return layer;
  const [address = '', ...parameters] = sourceUri.split(/[?&]/);
  const query = parameters.filter((text) => !CREDENTIAL_PARAMETER_PATTERN.test(text)).join('&');
  return {
    ...layer,
    sourceUri: query === '' ? address : `${address}?${query}`,
    wmsSettings: { ...wmsSettings, username: null },
  };
}
