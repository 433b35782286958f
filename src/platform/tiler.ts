import type { ComponentType } from 'react';

export interface TilerPageListeners {
  onMessage(text: string): void;
  /** The system ended the page's process, usually for lack of memory. */
  onTerminated(): void;
}

export interface TilerPage {
  postMessage(text: string): void;
  close(): void;
}

/** Runs the raster tiler, which needs a browser's canvas, workers and WebAssembly. */
export interface Tiler {
  /** Loads the page of `src/tiler`. Only one page is open at a time. */
  openPage(listeners: TilerPageListeners): TilerPage;
  /** Holds the open page. The app renders it once, outside every screen. */
  HostView: ComponentType;
}
