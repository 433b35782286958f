import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeList } from '@/components/files/NoticeList';
import { ColumnMappingSection } from '@/components/import/ColumnMappingSection';
import { Button } from '@/components/shared/Button';
import { ListCard } from '@/components/shared/ListCard';
import { ListRow } from '@/components/shared/ListRow';
import { Notice } from '@/components/shared/Notice';
import { ProgressDialog } from '@/components/shared/ProgressDialog';
import { QueryBoundary } from '@/components/shared/QueryBoundary';
import { Screen } from '@/components/shared/Screen';
import { ScrollBody } from '@/components/shared/ScrollBody';
import { isGasAlarm } from '@/domain/gas/gasReadings';
import { getCrs } from '@/domain/geodesy/crs';
import { computePointBounds } from '@/domain/geometry/coordinates';
import type { Project } from '@/domain/projects/types';
import { isCompleteMapping } from '@/formats/csv/columnMapping';
import { useGasFilePreview, useImportGasReadings } from '@/hooks/gas/useGasImport';
import { useReturnToMap } from '@/hooks/map/useReturnToMap';
import { useNotifications } from '@/hooks/useNotifications';
import type { CsvFile } from '@/services/import/pickCsvFile';

import { GasColumnsSection } from './GasColumnsSection';
import { GasScaleSection } from './GasScaleSection';

interface GasFilePreviewProps {
  project: Project;
  file: CsvFile;
}

export function GasFilePreview({ project, file }: GasFilePreviewProps): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useNotifications();
  const returnToMap = useReturnToMap(project.id);
  const importing = useImportGasReadings();
  const { mapping, updateMapping, trackDates, parseQuery } = useGasFilePreview(project, file);
  const { scale } = mapping;
  const [hasCoordinates, setHasCoordinates] = useState(isCompleteMapping(file.layout.mapping));
  const readings = parseQuery.data?.readings ?? [];
  const count = readings.length;
  const alarmCount = readings.filter(({ value }) => isGasAlarm(value, scale)).length;

  function handleImported(): void {
    const coordinates = readings.map(({ coordinate }) => coordinate);
    showToast(t('gas.import.done', { count }));
    returnToMap({ type: 'fitBounds', bounds: computePointBounds(coordinates) });
  }

  function handleCoordinatesToggle(): void {
    updateMapping({ position: hasCoordinates ? {} : file.layout.mapping });
    setHasCoordinates(!hasCoordinates);
  }

  return (
    <Screen
      title={t('gas.import.title')}
      subtitle={file.name}
      footer={
        <Button
          label={t('gas.import.action', { count })}
          isDisabled={count === 0}
          isBusy={parseQuery.isFetching}
          onPress={() =>
            importing.run(
              { projectId: project.id, sourceName: file.name, scale, readings },
              handleImported,
            )
          }
        />
      }
    >
      <QueryBoundary query={parseQuery}>
        {({ failures }) => (
          <ScrollBody>
            {count > 0 ? (
              <Notice
                intent="info"
                title={t('gas.import.found', { count })}
                message={t('gas.import.alarmCount', { count: alarmCount })}
              />
            ) : (
              <Notice intent="warning" message={t('gas.import.noneFound')} />
            )}
            {failures.length > 0 && <NoticeList notices={failures} />}
            <GasColumnsSection
              layout={file.layout}
              mapping={mapping}
              trackDates={trackDates}
              onChange={updateMapping}
            />
            <GasScaleSection
              scale={scale}
              onChange={(newScale) => updateMapping({ scale: newScale })}
            />
            <ListCard>
              <ListRow
                icon="crosshairs-gps"
                title={t('gas.import.hasCoordinates')}
                subtitle={t('gas.import.crs', { crsName: getCrs(project.crsCode).shortName })}
                control="switch"
                isChecked={hasCoordinates}
                onPress={handleCoordinatesToggle}
              />
            </ListCard>
            {hasCoordinates && (
              <ColumnMappingSection
                layout={{ ...file.layout, mapping: mapping.position }}
                onChange={(position) => updateMapping({ position })}
              />
            )}
          </ScrollBody>
        )}
      </QueryBoundary>
      <ProgressDialog title={t('gas.import.title')} task={importing} />
    </Screen>
  );
}
