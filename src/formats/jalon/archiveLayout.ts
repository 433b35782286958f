import type { Feature } from '@/domain/features/types';

// docs/jalon-format.md describes the format.

export const ARCHIVE_EXTENSION = 'jalon';

export const ARCHIVE_MIME_TYPE = 'application/octet-stream';

export const ARCHIVE_FORMAT_NAME = 'jalon';

export const ARCHIVE_VERSION = 1;

export const MANIFEST_ENTRY_NAME = 'manifest.json';

export const GEOID_ENTRY_NAME = 'geoid.gtx';

export function getFeaturesEntryName(baseName: string, status: Feature['status']): string {
  return `${status === 'saved' ? 'layers' : 'drafts'}/${baseName}.geojson`;
}

export function getFilesDirectoryName(baseName: string): string {
  return `files/${baseName}`;
}

export function getTableEntryName(tableName: string): string {
  return `tables/${tableName}.jsonl`;
}
