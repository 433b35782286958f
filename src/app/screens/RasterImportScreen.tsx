import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { RasterChooser } from '@/components/rasters/RasterChooser';
import { RasterImportProgress } from '@/components/rasters/RasterImportProgress';
import { RasterImportResult } from '@/components/rasters/RasterImportResult';
import { RasterReview } from '@/components/rasters/RasterReview';
import { useReturnToMap } from '@/hooks/map/useReturnToMap';
import { useRasterImport } from '@/hooks/rasters/useRasterImport';

type RasterImportScreenProps = StaticScreenProps<{ projectId: string }>;

export function RasterImportScreen({ route }: RasterImportScreenProps): ReactElement {
  const { projectId } = route.params;
  const navigation = useNavigation();
  const returnToMap = useReturnToMap(projectId);
  const { step, isOpening, pickFiles, startImport } = useRasterImport(projectId);

  switch (step.name) {
    case 'choose':
      return <RasterChooser error={step.error} isOpening={isOpening} onPick={pickFiles} />;
    case 'review':
      return (
        <RasterReview
          key={step.raster.path}
          projectId={projectId}
          stagedRaster={step.raster}
          onPick={pickFiles}
          onImport={(raster) => void startImport(raster)}
        />
      );
    case 'progress':
      return <RasterImportProgress projectId={projectId} onLeave={() => navigation.goBack()} />;
    case 'done':
      return (
        <RasterImportResult
          layer={step.layer}
          onShow={(bounds) => returnToMap({ type: 'fitBounds', bounds })}
          onDone={() => navigation.goBack()}
        />
      );
  }
}
