import { computeFittingCamera, computeMetresPerPoint, SURVEY_ZOOM } from './camera';
import { computeScaleBar } from './scaleBar';

const PHONE_SIZE = { widthPt: 390, heightPt: 600 };

test('matches the published resolution of 512-pixel tiles', () => {
  // 78,271.517 m a pixel at zoom 0 on the equator, and half of that at 60°.
  expect(computeMetresPerPoint({ center: [0, 60], zoom: 0, bearingDeg: 0 })).toBeCloseTo(
    39_135.758,
    2,
  );
});

test('stops at the survey zoom for a single point', () => {
  expect(computeFittingCamera([3, 46, 3, 46], PHONE_SIZE).zoom).toBe(SURVEY_ZOOM);
});

test('fits a line of 1,113 m within the width of the map', () => {
  const camera = computeFittingCamera([0, 0, 0.01, 0], PHONE_SIZE);

  const lineWidthPt = 1113 / computeMetresPerPoint(camera);

  expect(lineWidthPt).toBeGreaterThan(PHONE_SIZE.widthPt / 2);
  expect(lineWidthPt).toBeLessThan(PHONE_SIZE.widthPt);
});

test('rounds the scale bar down to 1, 2 or 5 times a power of ten', () => {
  expect(computeScaleBar(0.25)).toEqual({ length: 20, widthPt: 80 });
});
