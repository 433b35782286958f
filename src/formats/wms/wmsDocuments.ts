import { ensureString } from 'ensure-string';
import { XMLParser } from 'fast-xml-parser';
import attempt from 'lodash/attempt';
import isError from 'lodash/isError';
import uniqBy from 'lodash/uniqBy';

import type { WmsCapabilities, WmsLayerOffer } from '@/domain/backgrounds/types';
import { chooseWmsCrs } from '@/domain/backgrounds/wmsRequests';
import { AppError } from '@/domain/errors/AppError';

/** Child elements by name. */
type XmlElement = { [name: string]: XmlElement[] | undefined } & { '#text'?: string };

const MAX_EXCEPTION_LENGTH = 200;

const parser = new XMLParser({
  removeNSPrefix: true,
  parseTagValue: false,
  htmlEntities: true,
  alwaysCreateTextNode: true,
  isArray: () => true,
});

/** Returns an empty element for a body that is not XML, such as an HTML error page. */
function parseDocument(bytes: Uint8Array): XmlElement {
  const encoding = /^<\?xml[^>]+encoding=["']([\w-]+)/.exec(
    ensureString(bytes.subarray(0, 100)),
  )?.[1];
  const document = attempt((): XmlElement => parser.parse(ensureString(bytes, { encoding })));
  return isError(document) ? {} : document;
}

function listElements(parent: XmlElement, path: string): XmlElement[] {
  return path
    .split('/')
    .reduce((elements, name) => elements.flatMap((element) => element[name] ?? []), [parent]);
}

function listTexts(parent: XmlElement, path: string): string[] {
  return listElements(parent, path).flatMap((element) => element['#text'] || []);
}

/** A layer inherits the coordinate systems and the attribution of its ancestors. */
function listLayerOffers(
  layer: XmlElement,
  parent: Pick<WmsLayerOffer, 'crsCode' | 'attribution'>,
): WmsLayerOffer[] {
  // Older servers put several codes in one element.
  const ownCrsCodes = [...listTexts(layer, 'CRS'), ...listTexts(layer, 'SRS')].flatMap((text) =>
    text.toUpperCase().split(/\s+/),
  );
  const inherited = {
    crsCode: chooseWmsCrs(ownCrsCodes.concat(parent.crsCode ?? [])) ?? null,
    attribution: listTexts(layer, 'Attribution/Title')[0] ?? parent.attribution,
  };
  const [name] = listTexts(layer, 'Name');
  const descendants = listElements(layer, 'Layer').flatMap((child) =>
    listLayerOffers(child, inherited),
  );
  // A layer without a name is only a heading, and cannot be requested.
  return name
    ? [{ name, title: listTexts(layer, 'Title')[0] ?? name, ...inherited }, ...descendants]
    : descendants;
}

function assertNoException(document: XmlElement): void {
  const [text] = [
    ...listTexts(document, 'ServiceExceptionReport/ServiceException'),
    ...listTexts(document, 'ExceptionReport/Exception/ExceptionText'),
  ];
  if (text !== undefined) {
    const reason = text.replace(/\s+/g, ' ').trim().slice(0, MAX_EXCEPTION_LENGTH);
    throw new AppError('backgrounds.errors.serviceException', `ServiceException: ${reason}`, {
      reason,
    });
  }
}

export function readCapabilities(bytes: Uint8Array): WmsCapabilities {
  const document = parseDocument(bytes);
  assertNoException(document);
  const [root] = document.WMS_Capabilities ?? document.WMT_MS_Capabilities ?? [];
  if (!root) {
    const code = document.Capabilities ? 'backgrounds.errors.wmts' : 'backgrounds.errors.notWms';
    throw new AppError(code, `No WMS root among elements=${Object.keys(document).join()}`);
  }
  const title = listTexts(root, 'Service/Title')[0] ?? '';
  const [organization = title] = listTexts(
    root,
    'Service/ContactInformation/ContactPersonPrimary/ContactOrganization',
  );
  const layers = listElements(root, 'Capability/Layer').flatMap((layer) =>
    listLayerOffers(layer, { crsCode: null, attribution: organization }),
  );
  return {
    version: document.WMS_Capabilities ? '1.3.0' : '1.1.1',
    title,
    formats: listTexts(root, 'Capability/Request/GetMap/Format'),
    layers: uniqBy(layers, 'name'),
  };
}

/** Servers often send an error as HTTP 200, so only the signature of PNG or JPEG proves an image. */
export function assertImage(bytes: Uint8Array): void {
  const isImage =
    (bytes[0] === 0x89 && bytes[1] === 0x50) || (bytes[0] === 0xff && bytes[1] === 0xd8);
  if (!isImage) {
    assertNoException(parseDocument(bytes));
    throw new AppError(
      'backgrounds.errors.notImage',
      `The body of sizeBytes=${bytes.length} is not an image`,
    );
  }
}
