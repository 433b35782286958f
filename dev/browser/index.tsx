import '@expo/metro-runtime';
import './frame/frame.css';
import './simulator/simulator.css';

import { registerRootComponent } from 'expo';

import { createBrowserPlatform } from './createBrowserPlatform';
import { Preview } from './frame/Preview';
import { readPreviewOptions } from './previewOptions';
import { installScenario } from './scenarioStorage';

async function startPreview(): Promise<void> {
  const options = readPreviewOptions();
  const platform = await createBrowserPlatform(options);
  await installScenario(platform, options.scenario);
  window.simulator = platform;
  registerRootComponent(() => <Preview platform={platform} frame={options.frame} />);
}

void startPreview();
