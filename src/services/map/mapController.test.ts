import type { MapCamera } from '@/domain/map/types';

import { createMapController } from './mapController';

const CAMERA: MapCamera = { center: [3, 46], zoom: 18, bearingDeg: 0 };

function createFollowingMap() {
  return createMapController({
    camera: CAMERA,
    isFollowing: true,
    size: { widthPt: 390, heightPt: 600 },
  });
}

test('ends follow mode on a pan', () => {
  const map = createFollowingMap();

  map.handleGesture({ ...CAMERA, center: [3.001, 46] });

  expect(map.store.getState().isFollowing).toBe(false);
});

test('keeps follow mode on a pinch', () => {
  const map = createFollowingMap();

  map.handleGesture({ ...CAMERA, zoom: 18.2 });

  expect(map.store.getState().isFollowing).toBe(true);
});

test('does not follow the position during a gesture', () => {
  const map = createFollowingMap();
  map.handleGesture({ ...CAMERA, zoom: 18.2 });

  map.moveCamera({ center: [4, 45] }, { keepsFollowing: true });

  expect(map.store.getState().camera.center).toEqual([3, 46]);
});

test('applies a move that was requested before the map loaded', () => {
  const map = createFollowingMap();
  const moveCamera = jest.fn();
  map.moveCamera({ center: [4, 45] });

  map.setCameraHandle({ moveCamera });

  expect(moveCamera).toHaveBeenCalledWith({ ...CAMERA, center: [4, 45] });
});

test('zooms out by one level when the Feature sheet halves the height of the map', () => {
  const map = createFollowingMap();
  map.selectFeature(1);
  map.fitBounds([3, 46, 3, 46.01]);
  const initialZoom = map.store.getState().camera.zoom;

  map.handleResize({ widthPt: 390, heightPt: 300 });

  expect(map.store.getState().camera.zoom).toBeCloseTo(initialZoom - 1);
});
