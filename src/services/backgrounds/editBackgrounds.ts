import type { BackgroundPreset } from '@/domain/backgrounds/presets';
import type { WmsCapabilities, WmsLogin, WmsSource } from '@/domain/backgrounds/types';
import { buildCapabilitiesUrl } from '@/domain/backgrounds/wmsRequests';
import { LAYER_COLOR_BY_NAME } from '@/domain/layers/layerColors';
import { readCapabilities } from '@/formats/wms/wmsDocuments';
import type { ServiceContext } from '@/services/ServiceContext';
import type { TaskControl } from '@/services/tasks/taskControl';
import { insertLayer, updateLayer } from '@/storage/layers/layerRepository';

import { fetchBytes } from './fetchBytes';
import { runWithPasswordCleanup, storeWmsPassword } from './wmsLogins';

/** The capabilities of a national service weigh several megabytes. */
const CAPABILITIES_TIMEOUT_MS = 60_000;

const BACKGROUND_DEFAULTS = { kind: 'background', color: LAYER_COLOR_BY_NAME.teal } as const;

export interface WmsConnection {
  serviceUrl: string;
  login: WmsLogin | null;
}

export interface WmsLayerInput {
  projectId: string;
  /** The layer to replace. Without it, a layer is added. */
  layerId?: string;
  name: string;
  source: WmsSource;
  password: string;
}

export async function addPresetBackground(
  { database, i18n }: ServiceContext,
  projectId: string,
  { id, sourceType, wmsLayer }: BackgroundPreset,
): Promise<void> {
  const name = i18n.t(`backgrounds.presets.${id}.title`);
  await database.write((transaction) =>
    insertLayer(transaction, { ...BACKGROUND_DEFAULTS, projectId, name, sourceType, wmsLayer }),
  );
}

export async function fetchCapabilities(
  { platform }: ServiceContext,
  { serviceUrl, login }: WmsConnection,
  control: TaskControl = {},
): Promise<WmsCapabilities> {
  const options = { ...control, login, timeoutMs: CAPABILITIES_TIMEOUT_MS };
  return readCapabilities(await fetchBytes(platform, buildCapabilitiesUrl(serviceUrl), options));
}

export async function saveWmsLayer(
  context: ServiceContext,
  { projectId, layerId, name, source, password }: WmsLayerInput,
): Promise<void> {
  const { serviceUrl: sourceUri, layerName: wmsLayer, ...wmsSettings } = source;
  const values = { name, sourceUri, wmsLayer, wmsSettings };
  if (source.username !== null) {
    await storeWmsPassword(context, source, password);
  }
  await runWithPasswordCleanup(context, () =>
    context.database.write<unknown>((transaction) =>
      layerId === undefined
        ? insertLayer(transaction, {
            ...BACKGROUND_DEFAULTS,
            ...values,
            projectId,
            sourceType: 'wms',
          })
        : updateLayer(transaction, layerId, values),
    ),
  );
}
