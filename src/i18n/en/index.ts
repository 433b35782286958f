import { accuracyClassTexts } from './accuracyClass';
import { archiveTexts } from './archive';
import { backgroundsTexts } from './backgrounds';
import { checkTexts } from './check';
import { commonTexts } from './common';
import { crsTexts } from './crs';
import { detectorTexts } from './detector';
import { devicesTexts } from './devices';
import { editingTexts } from './editing';
import { exportTexts } from './export';
import { featuresTexts } from './features';
import { formatsTexts } from './formats';
import { formsTexts } from './forms';
import { gasTexts } from './gas';
import { geodesyTexts } from './geodesy';
import { importTexts } from './import';
import { layersTexts } from './layers';
import { mapTexts } from './map';
import { offsetTexts } from './offset';
import { positionTexts } from './position';
import { projectsTexts } from './projects';
import { queryTexts } from './query';
import { rastersTexts } from './rasters';
import { recordingTexts } from './recording';
import { reportTexts } from './report';
import { settingsTexts } from './settings';
import { stakeOutTexts } from './stakeOut';
import { storageTexts } from './storage';
import { templatesTexts } from './templates';
import { tracksTexts } from './tracks';

export const en = {
  accuracyClass: accuracyClassTexts,
  archive: archiveTexts,
  backgrounds: backgroundsTexts,
  check: checkTexts,
  common: commonTexts,
  crs: crsTexts,
  detector: detectorTexts,
  devices: devicesTexts,
  editing: editingTexts,
  export: exportTexts,
  features: featuresTexts,
  formats: formatsTexts,
  forms: formsTexts,
  gas: gasTexts,
  geodesy: geodesyTexts,
  import: importTexts,
  layers: layersTexts,
  map: mapTexts,
  offset: offsetTexts,
  position: positionTexts,
  projects: projectsTexts,
  query: queryTexts,
  rasters: rastersTexts,
  recording: recordingTexts,
  report: reportTexts,
  settings: settingsTexts,
  stakeOut: stakeOutTexts,
  storage: storageTexts,
  templates: templatesTexts,
  tracks: tracksTexts,
};
