import { createFakeInstruments, type FakeInstruments } from '@dev/fakes/createFakeInstruments';

import { convertSitePointToWgs84 } from './sampleSite';

/** The operator stands in the sample project's street, and emits one epoch a second. */
export function createSampleInstruments(): FakeInstruments {
  const instruments = createFakeInstruments();
  instruments.operator.update({
    coordinate: convertSitePointToWgs84([1.5, -11]),
    ellipsoidalHeightM: 80.91,
    horizontalAccuracyM: 0.014,
    hasNoise: true,
  });
  instruments.operator.start();
  return instruments;
}
