import type { Services } from '@/services/Services';
import { createTemporaryPath } from '@/storage/paths';

/** Shares the raw bytes, so that the file can be replayed. */
export async function shareDeviceLog(
  { platform, devices }: Services,
  deviceId: string,
): Promise<void> {
  const path = `${createTemporaryPath()}/jalon-device-log.txt`;
  await platform.files.writeFile(path, (sink) => sink.writeBytes(devices.getLogBytes(deviceId)));
  await platform.fileDialogs.shareFile(path, 'text/plain');
}
