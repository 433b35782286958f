import omit from 'lodash/omit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FeatureId } from '@/domain/features/types';
import type { Bounds, Coordinate } from '@/domain/geometry/types';
import { computeFittingCamera } from '@/domain/map/camera';
import type {
  MapCamera,
  MapMatches,
  MapPress,
  MapSize,
  MapToolId,
  MapViewport,
} from '@/domain/map/types';
import type { CameraHandle } from '@/platform/map';

const ZOOM_EPSILON = 0.001;

export interface MapState {
  activeToolId: MapToolId | null;
  selectedFeatureId: FeatureId | null;
  /** The features under the last press, nearest first, while the user chooses one of them. */
  hitFeatureIds: FeatureId[];
  matches: MapMatches | null;
  /** A location that the map circles on the selected feature. */
  markedCoordinate: Coordinate | null;
  isFollowing: boolean;
  /** Changes on each frame of a gesture. During an animation, it is the destination. */
  camera: MapCamera;
  /** Changes only when the map comes to rest. `null` until the map has loaded. */
  viewport: MapViewport | null;
  size: MapSize;
  /** Receives presses instead of the feature selection. */
  pressHandler: ((press: MapPress) => void) | null;
}

/** The state and the commands of one Map screen. */
export interface MapController {
  store: StoreApi<MapState>;
  startTool(toolId: MapToolId): void;
  /** Also clears the selection. */
  closeTool(): void;
  /** Opens the Feature sheet. */
  selectFeature(featureId: FeatureId): void;
  /** A new `center` ends follow mode, unless `keepsFollowing` is set. */
  moveCamera(changes: Partial<MapCamera>, options?: { keepsFollowing: boolean }): void;
  fitBounds(bounds: Bounds): void;
  /** Zooms to `coordinate`. With a `featureId`, also selects that feature and circles the location. */
  showLocation(coordinate: Coordinate, featureId: FeatureId | null): void;
  setCameraHandle(handle: CameraHandle | null): void;
  handleGesture(camera: MapCamera): void;
  handleViewportChange(viewport: MapViewport): void;
  handleResize(size: MapSize): void;
}

export type InitialMapState = Pick<MapState, 'camera' | 'isFollowing' | 'size'>;

export function createMapController(initialState: InitialMapState): MapController {
  const store = createStore<MapState>(() => ({
    activeToolId: null,
    selectedFeatureId: null,
    hitFeatureIds: [],
    matches: null,
    markedCoordinate: null,
    viewport: null,
    pressHandler: null,
    ...initialState,
  }));
  let cameraHandle: CameraHandle | null = null;
  let isGestureActive = false;
  let fittedBounds: Bounds | null = null;
  let pendingCamera: MapCamera | null = null;

  function moveCamera(changes: Partial<MapCamera>, options?: { keepsFollowing: boolean }): void {
    if (isGestureActive && options?.keepsFollowing) {
      return;
    }
    const state = store.getState();
    const camera = { ...state.camera, ...changes };
    const keepsFollowing = options?.keepsFollowing ?? changes.center === undefined;
    store.setState({ camera, isFollowing: state.isFollowing && keepsFollowing });
    fittedBounds = null;
    pendingCamera = cameraHandle ? null : camera;
    cameraHandle?.moveCamera(camera);
  }

  function fitBounds(bounds: Bounds): void {
    moveCamera(computeFittingCamera(bounds, store.getState().size));
    fittedBounds = bounds;
  }

  function selectFeature(featureId: FeatureId): void {
    store.setState({
      activeToolId: 'feature',
      selectedFeatureId: featureId,
      hitFeatureIds: [],
      markedCoordinate: null,
    });
  }

  return {
    store,
    startTool: (toolId) => store.setState({ activeToolId: toolId }),
    closeTool: () =>
      store.setState({ activeToolId: null, selectedFeatureId: null, hitFeatureIds: [] }),
    selectFeature,
    moveCamera,
    fitBounds,
    showLocation(coordinate, featureId) {
      if (featureId !== null) {
        selectFeature(featureId);
        store.setState({ markedCoordinate: coordinate });
      }
      fitBounds([coordinate[0], coordinate[1], coordinate[0], coordinate[1]]);
    },
    handleGesture(camera) {
      // A pinch keeps following, so that the user can zoom while walking. A pan ends it.
      const { camera: previousCamera, viewport, isFollowing } = store.getState();
      const isPinch = Math.abs(camera.zoom - (viewport ?? previousCamera).zoom) > ZOOM_EPSILON;
      isGestureActive = true;
      fittedBounds = null;
      store.setState({ camera, isFollowing: isFollowing && isPinch });
    },
    handleViewportChange(viewport) {
      isGestureActive = false;
      store.setState({ viewport, camera: omit(viewport, 'bounds') });
    },
    handleResize(size) {
      // A map under another screen can report an empty layout.
      if (size.widthPt === 0 || size.heightPt === 0) {
        return;
      }
      store.setState({ size });
      // The Feature sheet grows after the camera was fitted to its feature.
      if (fittedBounds && store.getState().activeToolId === 'feature') {
        fitBounds(fittedBounds);
      }
    },
    setCameraHandle(handle) {
      cameraHandle = handle;
      if (handle && pendingCamera) {
        moveCamera(pendingCamera, { keepsFollowing: true });
      }
    },
  };
}
