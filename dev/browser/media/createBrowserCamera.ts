import type { FileDialogs } from '@/platform/files';
import { createFakeCamera, type FakeCamera } from '@dev/fakes/createFakeCamera';

const VALVE_COVER_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="1200">
  <filter id="asphalt">
    <feTurbulence type="fractalNoise" baseFrequency="0.25"/>
    <feColorMatrix type="saturate" values="0"/>
  </filter>
  <rect width="900" height="1200" fill="#63676a"/>
  <rect width="900" height="1200" filter="url(#asphalt)" opacity="0.6"/>
  <circle cx="450" cy="600" r="280" fill="#4b5054" stroke="#2f3336" stroke-width="40"/>
  <path d="M300 490h300M260 600h380M300 710h300" stroke="#70777c" stroke-width="30" stroke-linecap="round"/>
</svg>`;

/** The camera always photographs a valve cover. The gallery is the browser's file picker. */
export function createBrowserCamera(fileDialogs: FileDialogs): FakeCamera {
  return createFakeCamera({
    takePhoto: async () => [`data:image/svg+xml,${encodeURIComponent(VALVE_COVER_SVG)}`],
    pickFromGallery: async () =>
      (await fileDialogs.pickFiles({ allowsMultiple: true })).map((file) => file.uri),
  });
}
