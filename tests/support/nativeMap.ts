import { fireEvent, screen } from '@testing-library/react-native';
import sortBy from 'lodash/sortBy';

import type { LngLat } from '@/domain/map/types';

import { flushPendingWork } from './renderApp';

interface NativeMapChild {
  id: string;
  data?: string;
  source?: string;
  beforeId?: string;
}

/** Returns the props that the sources and style layers pass to native code. */
function listNativeChildren(): NativeMapChild[] {
  return screen
    .getByTestId('map', { includeHiddenElements: true })
    .findAll(
      (node: { type: unknown; props: object }) =>
        typeof node.type === 'string' && 'id' in node.props,
    )
    .map((node: { props: object }) => node.props as NativeMapChild);
}

export async function pressMap(lngLat: LngLat): Promise<void> {
  fireEvent(screen.getByTestId('map'), 'press', { nativeEvent: { lngLat, point: [0, 0] } });
  await flushPendingWork();
}

/** Returns the features of the inline sources whose id starts with `sourceIdPrefix`. */
export function listMapFeatures(sourceIdPrefix: string): GeoJSON.Feature[] {
  return listNativeChildren().flatMap(({ id, data }) =>
    id?.startsWith(sourceIdPrefix) && data?.startsWith('{') ? JSON.parse(data).features : [],
  );
}

/** Returns those of `layerIds` that the phone's map draws, the bottom one first. */
export function listDrawnLayerIds(layerIds: string[]): string[] {
  const { mapStyle } = screen.getByTestId('map', { includeHiddenElements: true }).props;
  const anchorIds: unknown[] = JSON.parse(mapStyle).layers.map(({ id }: { id: string }) => id);
  const children = listNativeChildren();
  const findAnchorIndex = (layerId: string): number =>
    anchorIds.indexOf(children.find(({ source }) => source?.startsWith(layerId))?.beforeId);
  return sortBy(
    layerIds.filter((layerId) => findAnchorIndex(layerId) >= 0),
    findAnchorIndex,
  );
}
