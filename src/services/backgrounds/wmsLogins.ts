import { v5 as createNameUuid } from 'uuid';

import type { WmsLogin, WmsSource } from '@/domain/backgrounds/types';
import { findWmsSource } from '@/domain/backgrounds/wmsRequests';
import type { ServiceContext } from '@/services/ServiceContext';
import { listWmsLayers } from '@/storage/layers/layerRepository';

type WmsAccount = Pick<WmsSource, 'serviceUrl' | 'username'>;

/** Derived from the URL, so that copies of a layer share a password and no other server gets it. */
function getSecretKey({ serviceUrl, username }: WmsAccount): string {
  return `wms.${createNameUuid(`${serviceUrl} ${username}`, createNameUuid.URL)}`;
}

export async function readWmsLogin(
  { platform }: ServiceContext,
  account: WmsAccount,
): Promise<WmsLogin | null> {
  const { username } = account;
  if (username === null) {
    return null;
  }
  return { username, password: (await platform.secrets.getSecret(getSecretKey(account))) ?? '' };
}

export function storeWmsPassword(
  { platform }: ServiceContext,
  account: WmsAccount,
  password: string,
): Promise<void> {
  return platform.secrets.setSecret(getSecretKey(account), password);
}

async function listSecretKeys({ database }: ServiceContext): Promise<string[]> {
  const sources = (await database.read(listWmsLayers)).flatMap(
    (layer) => findWmsSource(layer) ?? [],
  );
  return sources.filter((source) => source.username !== null).map(getSecretKey);
}

/** Runs `changeLayers`, and then deletes the passwords that no layer uses any more. */
export async function runWithPasswordCleanup(
  context: ServiceContext,
  changeLayers: () => Promise<unknown>,
): Promise<void> {
  const previousKeys = await listSecretKeys(context);
  await changeLayers();
  const usedKeys = await listSecretKeys(context);
  const unusedKeys = previousKeys.filter((key) => !usedKeys.includes(key));
  await Promise.allSettled(unusedKeys.map((key) => context.platform.secrets.deleteSecret(key)));
}
