import { AppError } from '@/domain/errors/AppError';
import { BYTES_PER_MEGABYTE } from '@/formats/limits';
import type { ByteSource, PickedFile } from '@/platform/files';
import { deleteUnusedFiles } from '@/services/cleanup/deleteUnusedFiles';
import type { ServiceContext } from '@/services/ServiceContext';
import { createTemporaryPath } from '@/storage/paths';

/** Returns `null` when the user cancels. */
export async function pickOneFile({ platform }: ServiceContext): Promise<PickedFile | null> {
  const [pickedFile] = await platform.fileDialogs.pickFiles({ allowsMultiple: false });
  return pickedFile ?? null;
}

/** Opens a temporary copy of the file for the duration of `read`. */
export async function readPickedFile<Result>(
  context: ServiceContext,
  { uri }: PickedFile,
  read: (source: ByteSource) => Promise<Result>,
): Promise<Result> {
  const { files } = context.platform;
  const path = createTemporaryPath();
  try {
    await files.copyFromUri(uri, path);
    return await files.readFile(path, read);
  } finally {
    await deleteUnusedFiles(context, [path]);
  }
}

export interface FileContent {
  name: string;
  bytes: Uint8Array;
}

/** Reads the whole file that the user picks. Returns `null` when the user cancels. */
export async function pickFileContent(
  context: ServiceContext,
  limitMb: number,
): Promise<FileContent | null> {
  const pickedFile = await pickOneFile(context);
  if (!pickedFile) {
    return null;
  }
  const { name } = pickedFile;
  const bytes = await readPickedFile(context, pickedFile, (source) => {
    if (source.sizeBytes > limitMb * BYTES_PER_MEGABYTE) {
      const message = `sizeBytes=${source.sizeBytes} exceeds limitMb=${limitMb}`;
      throw new AppError('common.errors.fileTooLarge', message, { fileName: name, limitMb });
    }
    return source.readBytes(0, source.sizeBytes);
  });
  return { name, bytes };
}
