/** The tiler as one HTML document. `buildTilerPage.js` writes the module, which Git ignores. */
export declare const TILER_PAGE_HTML: string;
