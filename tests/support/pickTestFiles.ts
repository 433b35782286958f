import type { NodeFileDialogs } from '@dev/fakes/createNodeFileDialogs';

import type { PickedFile } from '@/platform/files';

/** Returns what the file picker gives for `contents`, which is keyed by file name. */
export function pickTestFiles(
  { platform: { fileDialogs } }: { platform: { fileDialogs: NodeFileDialogs } },
  contents: Record<string, string | Uint8Array>,
): Promise<PickedFile[]> {
  fileDialogs.setNextPickedFiles(
    Object.entries(contents).map(([name, content]) => ({ name, content })),
  );
  return fileDialogs.pickFiles({ allowsMultiple: true });
}
