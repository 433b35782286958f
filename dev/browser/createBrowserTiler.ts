import type { Tiler } from '@/platform/tiler';
import { TILER_PAGE_HTML } from '@/tiler/tilerPage.generated';

const BRIDGE_SCRIPT = `<script>
  window.ReactNativeWebView = { postMessage: (text) => parent.postMessage(text, '*') };
</script>`;

/** Runs the phone's tiler page in an inline frame. */
export function createBrowserTiler(): Tiler {
  return {
    HostView: () => null,
    openPage({ onMessage }) {
      const frame = document.createElement('iframe');

      function handleMessage(event: MessageEvent<string>): void {
        if (event.source === frame.contentWindow) {
          onMessage(event.data);
        }
      }

      window.addEventListener('message', handleMessage);
      frame.hidden = true;
      frame.srcdoc = TILER_PAGE_HTML + BRIDGE_SCRIPT;
      document.body.append(frame);
      return {
        postMessage: (text) => frame.contentWindow?.postMessage(text, '*'),
        close() {
          window.removeEventListener('message', handleMessage);
          frame.remove();
        },
      };
    },
  };
}
