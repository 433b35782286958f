export interface PageFormat {
  widthPt: number;
  heightPt: number;
  /** The HTML must repeat it in an `@page` rule: Android reads only that, and iOS reads this. */
  marginPt: number;
}

export type PrintFontName = 'Roboto_400Regular' | 'Roboto_500Medium' | 'RobotoSlab_700Bold';

/** Converts HTML to a paged document, in the system's web view. */
export interface Printer {
  /** Whether the web view repeats a table's header on each page. */
  repeatsTableHeaders: boolean;
  /** Returns a TrueType file. The web view reads no local file, so the HTML has to embed it. */
  readFontBytes(name: PrintFontName): Promise<Uint8Array>;
  /** `basePath` is a `FileStore` path without an extension. */
  printDocument(
    html: string,
    page: PageFormat,
    basePath: string,
  ): Promise<{ path: string; mimeType: string }>;
}
