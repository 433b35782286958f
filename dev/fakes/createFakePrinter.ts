import { writeText } from '@/formats/shared/bytes';
import type { FileStore } from '@/platform/files';
import type { Printer } from '@/platform/printer';

/** Neither Node nor a web page can write a PDF, so the document is the HTML, which a browser prints. */
export function createFakePrinter(
  files: FileStore,
  readFontBytes: Printer['readFontBytes'],
): Printer {
  return {
    repeatsTableHeaders: true,
    readFontBytes,
    async printDocument(html, _page, basePath) {
      const path = `${basePath}.html`;
      await files.writeFile(path, (sink) => writeText(sink, html));
      return { path, mimeType: 'text/html' };
    },
  };
}
