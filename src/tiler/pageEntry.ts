import { createBirpc } from 'birpc';

import { CHANNEL_OPTIONS, type HostFunctions } from './protocol';
import { tileImage } from './tileImage';

/** Injected by react-native-webview. */
declare const ReactNativeWebView: { postMessage(text: string): void };

const host = createBirpc<HostFunctions>(
  {},
  {
    ...CHANNEL_OPTIONS,
    eventNames: ['setProgress', 'completeJob', 'failJob'],
    post: (text) => ReactNativeWebView.postMessage(text),
    // Android dispatches the event on the document and iOS on the window: capturing receives both.
    on: (receiveMessage) =>
      window.addEventListener('message', (event) => receiveMessage(event.data), { capture: true }),
  },
);

async function runJob(): Promise<void> {
  try {
    await tileImage(host, await host.getJob());
    await host.completeJob();
  } catch (error) {
    await host.failJob(String(error));
  }
}

window.addEventListener('load', runJob);
