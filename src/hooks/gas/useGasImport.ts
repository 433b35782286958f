import type { UseQueryResult } from '@tanstack/react-query';
import uniq from 'lodash/uniq';
import { useState } from 'react';

import { toDateText } from '@/domain/forms/dates';
import { createGasScale } from '@/domain/gas/gasReadings';
import type { GasReading } from '@/domain/gas/types';
import type { Project } from '@/domain/projects/types';
import { useTracksQuery } from '@/hooks/tracks/useTracks';
import { type LongTask, useLongTask } from '@/hooks/useLongTask';
import { type ServiceMutation, useServiceMutation } from '@/hooks/useServiceMutation';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import { detectGasColumns, findRowUnit, hasUtcHeader } from '@/services/gas/gasColumns';
import {
  type GasMapping,
  type ParsedGasFile,
  parseGasFile,
  pickGasFile,
} from '@/services/gas/gasFile';
import { type GasSource, importGasReadings } from '@/services/gas/gasLayers';
import type { CsvFile } from '@/services/import/pickCsvFile';

interface GasFilePreview {
  mapping: GasMapping;
  updateMapping: (changes: Partial<GasMapping>) => void;
  /** The days on which the project has a track, as `YYYY-MM-DD`, the latest first. */
  trackDates: string[];
  parseQuery: UseQueryResult<ParsedGasFile>;
}

export function usePickGasFile(): ServiceMutation<void, CsvFile | null> {
  return useServiceMutation(pickGasFile);
}

export function useGasFilePreview(project: Project, file: CsvFile): GasFilePreview {
  const tracks = useTracksQuery(project.id).data ?? [];
  const trackDates = uniq(tracks.map((track) => toDateText(new Date(track.startedAt))));
  const [changes, setChanges] = useState<Partial<GasMapping>>({});
  const { columnNames } = file.layout;
  const columns = changes.columns ?? detectGasColumns(columnNames);
  const statedUnit = file.rows[0] && findRowUnit(columnNames, columns, file.rows[0]);
  const mapping: GasMapping = {
    columns,
    position: file.layout.mapping,
    clock: { isUtc: hasUtcHeader(columnNames, columns), date: trackDates[0] ?? null },
    scale: createGasScale(statedUnit ?? 'ppm'),
    ...changes,
  };
  const parseQuery = useServiceQuery({
    queryKey: ['gasFile', project.id, file.name, mapping],
    topics: ['tracks'],
    loadData: (services) => parseGasFile(services, project, file, mapping),
    keepsPreviousData: true,
  });
  return {
    mapping,
    updateMapping: (newChanges) => setChanges({ ...changes, ...newChanges }),
    trackDates,
    parseQuery,
  };
}

export function useImportGasReadings(): LongTask<GasSource & { readings: GasReading[] }> {
  return useLongTask(importGasReadings);
}
