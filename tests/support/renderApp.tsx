import type { NodePlatform } from '@dev/fakes/createNodePlatform';
import type { OperatorState } from '@dev/fakes/createSimulatedOperator';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/app/App';
import { AppProviders } from '@/app/AppProviders';
import type { Language } from '@/domain/settings/types';
import { createServices, type Services } from '@/services/Services';

import { registerCleanup } from './cleanup';
import { createAppPlatform } from './createAppPlatform';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 44, right: 0, bottom: 24, left: 0 },
};

const FRAME_DURATION_MS = 16;

export interface TestApp {
  platform: NodePlatform;
  /** The services of the running app. */
  services: Services;
  /** Applies `changes`, then feeds the phone's GPS and the receiver with epochs 1 s apart. */
  emitEpochs(epochCount: number, changes?: Partial<OperatorState>): Promise<void>;
  /** Starts the app again on the same storage. As after a kill, the old one saves nothing more. */
  restart(): Promise<void>;
}

interface RenderAppOptions {
  language?: Language;
  /** Prepares the storage and the fakes, before the app starts. */
  seed?: (context: Services & { platform: NodePlatform }) => unknown;
}

// Seeding awaits the services directly, so it needs real timers.
beforeEach(() => {
  jest.useRealTimers();
});

/** Lets queued database work, and the renders that it causes, complete. */
export async function flushPendingWork(): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(FRAME_DURATION_MS));
}

/**
 * Renders the app without waiting for it to start. It runs on fake timers, since a position would
 * otherwise go stale between two steps on a slow machine.
 */
export function mountApp(platform: NodePlatform): () => Promise<void> {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  const { unmount } = render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <App platform={platform} />
    </SafeAreaProvider>,
  );
  async function unmountApp(): Promise<void> {
    unmount();
    await flushPendingWork();
  }
  registerCleanup(unmountApp);
  return unmountApp;
}

async function waitForServices(): Promise<Services> {
  const providers = await waitFor(() => screen.UNSAFE_getByType(AppProviders));
  await flushPendingWork();
  return providers.props.services;
}

/** Starts the real app on a new install, with real SQLite and files. */
export async function renderApp({ language, seed }: RenderAppOptions = {}): Promise<TestApp> {
  const platform = createAppPlatform(language);
  if (seed) {
    const seedServices = await createServices(platform);
    await seed({ ...seedServices, platform });
    await seedServices.dispose();
  }
  let unmountApp = mountApp(platform);
  const app: TestApp = {
    platform,
    services: await waitForServices(),
    async emitEpochs(epochCount, changes = {}) {
      await act(async () => {
        platform.operator.update(changes);
        platform.operator.emitEpochs(epochCount);
      });
    },
    async restart() {
      platform.writeFaults.failWrites();
      await unmountApp();
      platform.writeFaults.restoreWrites();
      unmountApp = mountApp(platform);
      app.services = await waitForServices();
    },
  };
  return app;
}

/** MapLibre mounts its sources and layers after its first layout, and moves once its style has loaded. */
export async function waitForMap(): Promise<void> {
  const mapView = await screen.findByTestId('map-view');
  fireEvent(mapView, 'layout', { nativeEvent: { layout: PHONE_METRICS.frame } });
  fireEvent(screen.getByTestId('map'), 'didFinishLoadingStyle');
  await flushPendingWork();
}

export async function openProject(projectName: string): Promise<void> {
  fireEvent.press(await screen.findByText(projectName));
  await waitForMap();
}

/** Waits until the button is shown and enabled, and presses it. */
export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
  await flushPendingWork();
}

export async function typeText(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushPendingWork();
}
