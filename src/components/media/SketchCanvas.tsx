import { type ReactElement, type Ref, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Image, Path, Rect } from 'react-native-svg';
import { createStore, useStore } from 'zustand';

import { fitImageSize } from '@/domain/media/imageSize';
import { formatStrokePath, getSketchPageSize } from '@/domain/media/sketch';
import type { ImageSize, SketchStroke } from '@/domain/media/types';
import type { DisplayedMedia } from '@/services/media/mediaUris';
import { colors } from '@/theme/colors';
import { shadows, spacing } from '@/theme/metrics';
import { PEN_COLORS } from '@/theme/sketchPens';

export type SketchPage = ImageSize & Pick<DisplayedMedia, 'backgroundPath' | 'backgroundUri'>;

export type SketchPen = Omit<SketchStroke, 'points'>;

interface SketchCanvasProps {
  svgRef: Ref<Svg>;
  page: SketchPage;
  pen: SketchPen;
  strokes: SketchStroke[];
  onAddStroke: (stroke: SketchStroke) => void;
}

function renderStroke(stroke: SketchStroke, strokeIndex: number): ReactElement {
  return (
    <Path
      key={strokeIndex}
      d={formatStrokePath(stroke)}
      fill="none"
      stroke={stroke.color}
      strokeWidth={stroke.widthPx}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

export function SketchCanvas({
  svgRef,
  page,
  pen,
  strokes,
  onAddStroke,
}: SketchCanvasProps): ReactElement {
  const { t } = useTranslation();
  const [frameSize, setFrameSize] = useState<ImageSize>({ widthPx: 1, heightPx: 1 });
  // A store, because a gesture can end before React has rendered its last points.
  const [activeStroke] = useState(() =>
    createStore<Pick<SketchStroke, 'points'>>(() => ({ points: [] })),
  );
  const { points } = useStore(activeStroke);
  const pageSize = getSketchPageSize(page);
  const viewSize = fitImageSize(pageSize, frameSize);
  const finishedPaths = useMemo(() => strokes.map(renderStroke), [strokes]);

  function addPoint({ x, y }: { x: number; y: number }): void {
    const scale = pageSize.widthPx / viewSize.widthPx;
    activeStroke.setState((stroke) => ({
      points: [...stroke.points, [Math.round(x * scale), Math.round(y * scale)]],
    }));
  }

  const drawGesture = Gesture.Pan()
    .withTestId('sketch-stroke')
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(addPoint)
    .onUpdate(addPoint)
    .onFinalize(() => {
      const stroke = { ...pen, ...activeStroke.getState() };
      activeStroke.setState({ points: [] });
      if (stroke.points.length > 0) onAddStroke(stroke);
    });

  return (
    <View style={styles.backdrop}>
      <View
        style={styles.frame}
        onLayout={({ nativeEvent: { layout } }) =>
          setFrameSize({ widthPx: layout.width, heightPx: layout.height })
        }
      >
        <GestureDetector gesture={drawGesture}>
          <View
            accessible
            role="img"
            aria-label={t('forms.sketch.page')}
            collapsable={false}
            style={styles.page}
          >
            <Svg
              ref={svgRef}
              width={viewSize.widthPx}
              height={viewSize.heightPx}
              viewBox={`0 0 ${pageSize.widthPx} ${pageSize.heightPx}`}
              preserveAspectRatio="none"
            >
              <Rect width={pageSize.widthPx} height={pageSize.heightPx} fill={PEN_COLORS.white} />
              {page.backgroundUri !== null && (
                <Image
                  key={page.backgroundUri}
                  href={page.backgroundUri}
                  width={pageSize.widthPx}
                  height={pageSize.heightPx}
                  preserveAspectRatio="xMidYMid slice"
                />
              )}
              {finishedPaths}
              {points.length > 0 && renderStroke({ ...pen, points }, strokes.length)}
            </Svg>
          </View>
        </GestureDetector>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, padding: spacing.md, backgroundColor: colors.border },
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  page: { position: 'absolute', boxShadow: shadows.floating },
});
