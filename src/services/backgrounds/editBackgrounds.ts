import type { TFunction } from 'i18next';

import { type BackgroundPreset, getPreset } from '@/domain/backgrounds/presets';
import type { WmsCapabilities, WmsLogin, WmsSource } from '@/domain/backgrounds/types';
import { buildCapabilitiesUrl } from '@/domain/backgrounds/wmsRequests';
import { LAYER_COLOR_BY_NAME } from '@/domain/layers/layerColors';
import { readCapabilities } from '@/formats/wms/wmsDocuments';
import type { ServiceContext } from '@/services/ServiceContext';
import type { TaskControl } from '@/services/tasks/taskControl';
import type { Transaction } from '@/storage/Database';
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

export async function insertPresetBackground(
  transaction: Transaction,
  t: TFunction,
  projectId: string,
  presetId: BackgroundPreset['id'],
): Promise<void> {
  const { sourceType, wmsLayer } = getPreset(presetId);
  const name = t(`backgrounds.presets.${presetId}.title`);
  await insertLayer(transaction, { ...BACKGROUND_DEFAULTS, projectId, name, sourceType, wmsLayer });
}

export function addPresetBackground(
  { database, i18n }: ServiceContext,
  projectId: string,
  { id }: BackgroundPreset,
): Promise<void> {
  return database.write((transaction) =>
    insertPresetBackground(transaction, i18n.t, projectId, id),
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
