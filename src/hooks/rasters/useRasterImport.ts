import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Layer } from '@/domain/layers/types';
import { useLongTask } from '@/hooks/useLongTask';
import { useNotifications } from '@/hooks/useNotifications';
import { useServices } from '@/hooks/useServices';
import { stageRaster } from '@/services/rasters/stageRaster';
import type { PlacedRaster, StagedRaster } from '@/services/rasters/types';
import { isCancellation } from '@/services/tasks/taskControl';

type RasterImportStep =
  | { name: 'choose'; error: unknown }
  | { name: 'review'; raster: StagedRaster }
  | { name: 'progress' }
  | { name: 'done'; layer: Layer };

interface RasterImport {
  step: RasterImportStep;
  isOpening: boolean;
  pickFiles: () => void;
  startImport: (raster: PlacedRaster) => Promise<void>;
}

export function useRasterImport(projectId: string): RasterImport {
  const { t } = useTranslation();
  const { rasterImport } = useServices();
  const { showToast, showError } = useNotifications();
  const [step, setStep] = useState<RasterImportStep>({ name: 'choose', error: null });
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  useEffect(() => {
    return step.name === 'review' ? () => void rasterImport.discardRaster(step.raster) : undefined;
  }, [rasterImport, step]);

  const opening = useLongTask(async (services, _input, control) => {
    const pickedFiles = await services.platform.fileDialogs.pickFiles({ allowsMultiple: true });
    if (pickedFiles.length === 0) {
      return;
    }
    setStep({ name: 'choose', error: null });
    try {
      setStep({ name: 'review', raster: await stageRaster(services, pickedFiles, control) });
    } catch (error) {
      setStep({ name: 'choose', error });
    }
  });

  // The import outlives the screen, and then reports its outcome in a toast.
  async function startImport(raster: PlacedRaster): Promise<void> {
    setStep({ name: 'progress' });
    try {
      const layer = await rasterImport.startImport({ projectId, raster });
      setStep({ name: 'done', layer });
      if (!isMountedRef.current) showToast(t('rasters.done.message', { name: layer.name }));
    } catch (error) {
      const failure = isCancellation(error) ? null : error;
      setStep({ name: 'choose', error: failure });
      if (!isMountedRef.current && failure) showError(failure);
    }
  }

  return { step, isOpening: opening.isPending, pickFiles: () => opening.run(), startImport };
}
