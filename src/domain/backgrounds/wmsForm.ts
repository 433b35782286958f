import { z } from 'zod';

import type { WmsCapabilities, WmsLayerOffer } from './types';
import { findWmsCrs, isServiceUrl, WMS_IMAGE_FORMATS } from './wmsRequests';

/** `backgrounds.wms.invalid.<field>` is the text of a field that fails. */
export const wmsFormSchema = z.object({
  url: z.string().refine(isServiceUrl),
  username: z.string().trim(),
  password: z.string(),
  name: z.string().trim(),
  layerName: z.string().trim().min(1),
  crsCode: z
    .string()
    .transform((text) =>
      text
        .replace(/\s/g, '')
        .replace(/^(?=\d+$)/, 'EPSG:')
        .toUpperCase(),
    )
    .refine(findWmsCrs),
  format: z.string(),
  version: z.enum(['1.3.0', '1.1.1']),
  attribution: z.string(),
});

export type WmsFormValues = z.output<typeof wmsFormSchema>;

export const EMPTY_WMS_FORM: WmsFormValues = {
  url: '',
  username: '',
  password: '',
  name: '',
  layerName: '',
  crsCode: 'EPSG:3857',
  format: 'image/png',
  version: '1.3.0',
  attribution: '',
};

export function getOfferValues(
  { version, formats }: WmsCapabilities,
  offer: WmsLayerOffer,
): Partial<WmsFormValues> {
  return {
    version,
    name: offer.title,
    layerName: offer.name,
    crsCode: offer.crsCode ?? '',
    attribution: offer.attribution,
    format: WMS_IMAGE_FORMATS.find((format) => formats.includes(format)) ?? EMPTY_WMS_FORM.format,
  };
}
