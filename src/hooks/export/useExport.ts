import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { getLocaleCsvDialect } from '@/formats/csv/csvText';
import type { CsvDialect } from '@/formats/csv/types';
import { usePreference } from '@/hooks/settings/usePreferences';
import { type LongTask, useLongTask } from '@/hooks/useLongTask';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import { useServices } from '@/hooks/useServices';
import { exportLayers, type LayerExport } from '@/services/export/exportLayers';
import { type ExportCandidate, listExportCandidates } from '@/services/export/listExportCandidates';
import {
  DEFAULT_EXPORT_SETTINGS,
  type ExportResult,
  type ExportSettings,
} from '@/services/export/types';
import type { FeatureScope } from '@/storage/features/featureStatistics';

export function useExportCandidatesQuery(
  projectId: string,
  selection?: FeatureScope,
): UseQueryResult<ExportCandidate[]> {
  return useServiceQuery({
    queryKey: ['exportCandidates', projectId, selection],
    topics: ['layers', 'features', 'media'],
    loadData: (services) => listExportCandidates(services, projectId, selection),
  });
}

/** Returns the dialect of the user's spreadsheet, going by the chosen language or the device's. */
export function useLocaleCsvDialect(): CsvDialect {
  const { platform } = useServices();
  const language = usePreference('language');
  return getLocaleCsvDialect(language ?? platform.system.getLanguageTags()[0] ?? 'en');
}

export function useExportSettings(): [ExportSettings, (changes: Partial<ExportSettings>) => void] {
  const csvDialect = useLocaleCsvDialect();
  const [settings, setSettings] = useState({ ...DEFAULT_EXPORT_SETTINGS, csvDialect });
  return [settings, (changes) => setSettings((current) => ({ ...current, ...changes }))];
}

export function useExportLayers(): LongTask<LayerExport, ExportResult> {
  return useLongTask(exportLayers, { showsErrorToast: false });
}
