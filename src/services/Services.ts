import type { FeatureQuery } from '@/domain/query/types';
import type { Platform } from '@/platform/Platform';
import {
  type AveragingService,
  createAveragingService,
} from '@/services/averaging/averagingService';
import {
  type BackgroundService,
  createBackgroundService,
} from '@/services/backgrounds/backgroundService';
import { deleteInterruptedWork } from '@/services/cleanup/deleteInterruptedWork';
import { createDetectorService, type DetectorService } from '@/services/detector/detectorService';
import { createDeviceService, type DeviceService } from '@/services/devices/deviceService';
import { createEditingService, type EditingService } from '@/services/editing/editingService';
import { createGasService, type GasService } from '@/services/gas/gasService';
import { createNtripService, type NtripService } from '@/services/ntrip/ntripService';
import { repairMediaFiles } from '@/services/media/repairMediaFiles';
import { createOffsetService, type OffsetService } from '@/services/offset/offsetService';
import {
  createPositioningService,
  type PositioningService,
} from '@/services/positioning/positioningService';
import {
  createRasterImportService,
  type RasterImportService,
} from '@/services/rasters/rasterImportService';
import {
  createRecordingService,
  type RecordingService,
} from '@/services/recording/recordingService';
import { createStakeOutStore, type StakeOutStore } from '@/services/stakeOut/stakeOutStore';
import { createTrackService, type TrackService } from '@/services/tracks/trackService';
import { closeOnFailure } from '@/storage/Database';

import { createServiceContext, type ServiceContext } from './ServiceContext';

/** The context, and the services that hold state for as long as the app runs. */
export interface Services extends ServiceContext {
  devices: DeviceService;
  positioning: PositioningService;
  ntrip: NtripService;
  averaging: AveragingService;
  recording: RecordingService;
  offset: OffsetService;
  detector: DetectorService;
  gas: GasService;
  editing: EditingService;
  stakeOut: StakeOutStore;
  tracks: TrackService;
  rasterImport: RasterImportService;
  backgrounds: BackgroundService;
  /** The latest query by project id, so that the query builder reopens on it. */
  latestQueries: Map<string, FeatureQuery>;
  /** Stops every timer and connection, and closes the database. */
  dispose(): Promise<void>;
}

async function startServices(context: ServiceContext): Promise<Services> {
  await deleteInterruptedWork(context);
  const devices = await createDeviceService(context);
  const positioning = createPositioningService(context, devices);
  const ntrip = createNtripService(context, devices, positioning);
  const averaging = createAveragingService(context, positioning);
  const recording = createRecordingService(context, positioning, averaging);
  const offset = createOffsetService(context, { devices, positioning, averaging, recording });
  const detector = await createDetectorService(context, { devices, positioning, recording });
  const gas = createGasService(context, { devices, positioning });
  const editing = createEditingService(context, averaging);
  const tracks = createTrackService(context, { positioning, devices });
  const rasterImport = createRasterImportService(context);
  const backgrounds = createBackgroundService(context);
  const mediaRepair = repairMediaFiles(context);

  return {
    ...context,
    devices,
    positioning,
    ntrip,
    averaging,
    recording,
    offset,
    detector,
    gas,
    editing,
    stakeOut: createStakeOutStore(),
    tracks,
    rasterImport,
    backgrounds,
    latestQueries: new Map(),
    async dispose() {
      backgrounds.dispose();
      editing.dispose();
      gas.dispose();
      offset.dispose();
      const detectorDisposal = detector.dispose();
      recording.dispose();
      averaging.clearAverage();
      await tracks.dispose();
      ntrip.dispose();
      positioning.dispose();
      devices.dispose();
      await rasterImport.dispose();
      await detectorDisposal;
      await mediaRepair;
      await context.database.close();
    },
  };
}

export async function createServices(platform: Platform): Promise<Services> {
  const context = await createServiceContext(platform);
  return closeOnFailure(context.database, startServices(context));
}
