import { z } from 'zod';

const previewOptionsSchema = z.object({
  scenario: z.enum(['sample', 'empty']).catch('sample'),
  language: z.enum(['en', 'fr']).optional().catch(undefined),
  /** `none` fills the window. `screen` does too, under a status bar and with a phone's insets. */
  frame: z.enum(['device', 'screen', 'none']).catch('device'),
});

export type PreviewOptions = z.infer<typeof previewOptionsSchema>;

export function readPreviewOptions(): PreviewOptions {
  return previewOptionsSchema.parse(Object.fromEntries(new URLSearchParams(location.search)));
}

export function reloadWithOptions(changes: Partial<PreviewOptions>): void {
  const url = new URL(location.href);
  Object.entries(changes).forEach(([name, value]) => url.searchParams.set(name, value));
  location.assign(url);
}
