import { startActivityAsync } from 'expo-intent-launcher';
import { Linking, Platform } from 'react-native';
import { z } from 'zod';

import { AppError } from '@/domain/errors/AppError';

const RETURN_URL = 'jalon://trimble-registration';

/** Android returns the port as a number, and iOS as a string. */
const resultSchema = z.object({
  registrationResult: z.literal('OK'),
  locationV2Port: z.coerce.number().int().min(1).max(65_535),
});

async function registerByIntent(applicationId: string): Promise<unknown> {
  const result = await startActivityAsync('com.trimble.tmm.REGISTER', {
    extra: { applicationID: applicationId },
  });
  return result.extra;
}

async function registerByUrl(applicationId: string, signal: AbortSignal): Promise<unknown> {
  const request = btoa(JSON.stringify({ application_id: applicationId, returl: RETURN_URL }));
  let subscription: { remove(): void } | undefined;
  const reply = await new Promise<string>((resolve, reject) => {
    subscription = Linking.addEventListener('url', ({ url }) => {
      if (url.startsWith(RETURN_URL)) {
        resolve(url.slice(url.indexOf('?') + 1));
      }
    });
    signal.addEventListener('abort', () => reject(new Error('The registration was aborted')));
    Linking.openURL(`tmmregister://?${request}`).catch(reject);
  }).finally(() => subscription?.remove());
  return JSON.parse(atob(decodeURIComponent(reply)));
}

/** Switches to Trimble Mobile Manager and back, and returns the port of its V2 WebSocket. */
export async function registerWithMobileManager(
  applicationId: string,
  signal: AbortSignal,
): Promise<number> {
  try {
    const result = await (Platform.OS === 'android'
      ? registerByIntent(applicationId)
      : registerByUrl(applicationId, signal));
    return resultSchema.parse(result).locationV2Port;
  } catch (error) {
    throw new AppError(
      'devices.errors.catalystRegistration',
      'Trimble Mobile Manager returned no locationV2Port',
      {},
      error,
    );
  }
}
