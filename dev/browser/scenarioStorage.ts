import { seedSampleScenario } from '@dev/scenarios/seedSampleScenario';
import { deleteDatabaseAsync } from 'expo-sqlite';

import type { BrowserPlatform } from './createBrowserPlatform';
import { type PreviewOptions, reloadWithOptions } from './previewOptions';

type Scenario = PreviewOptions['scenario'];

const INSTALLED_KEY = 'jalon.isInstalled';

/** The empty scenario is a new install in each new tab. Both keep their data through a reload. */
function getMarkerStorage(scenario: Scenario): Storage {
  return scenario === 'empty' ? sessionStorage : localStorage;
}

export async function installScenario(
  platform: BrowserPlatform,
  scenario: Scenario,
): Promise<void> {
  if (getMarkerStorage(scenario).getItem(INSTALLED_KEY)) {
    return;
  }
  await deleteDatabaseAsync(platform.sql.appDatabasePath);
  await platform.files.deleteAllFiles();
  if (scenario === 'sample') {
    await seedSampleScenario(platform);
  }
  getMarkerStorage(scenario).setItem(INSTALLED_KEY, 'true');
}

export function resetToScenario(scenario: Scenario): void {
  getMarkerStorage(scenario).removeItem(INSTALLED_KEY);
  reloadWithOptions({ scenario });
}
