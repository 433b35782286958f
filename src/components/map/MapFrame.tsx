import type { ReactElement } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import type { Edge } from 'react-native-safe-area-context';

import { LostDeviceBanner } from '@/components/position/LostDeviceBanner';
import { PositionStatusBar } from '@/components/position/PositionStatusBar';
import { SafeArea } from '@/components/shared/SafeArea';
import type { MapRequest } from '@/domain/map/types';
import { useInstrumentProject } from '@/hooks/devices/useInstrumentProject';
import { useCloseToolOnBack } from '@/hooks/map/useCloseToolOnBack';
import { useMap } from '@/hooks/map/useMap';
import { useMapRequest } from '@/hooks/map/useMapRequest';
import { useProjectPositioning } from '@/hooks/position/usePosition';
import { useBackGestureLock } from '@/hooks/useBackGestureLock';
import { useIsShortLayout } from '@/hooks/useIsShortLayout';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { colors } from '@/theme/colors';
import { radii, sizes, spacing } from '@/theme/metrics';

import { ActiveLayerPicker } from './ActiveLayerPicker';
import { MapCanvas } from './MapCanvas';
import { FloatingControls } from './FloatingControls';
import { MapToolbar } from './MapToolbar';
import { useActiveTool } from './mapTools';
import { ProjectStrip } from './ProjectStrip';
import type { MapPartProps } from './types';

interface MapFrameProps extends MapPartProps {
  request?: MapRequest;
}

/** A panel takes its space from the map, whose centre thus always stays visible. */
export function MapFrame({ request, ...partProps }: MapFrameProps): ReactElement {
  const map = useMap();
  const tool = useActiveTool();
  const isWideLayout = useIsWideLayout();
  const isShortLayout = useIsShortLayout();
  const hasBottomPanel = tool !== undefined && !isWideLayout;
  const hasToolbar = !tool || !isShortLayout;
  const mapEdges: Edge[] = tool && isWideLayout ? ['left'] : ['left', 'right'];
  useProjectPositioning(partProps.project);
  useInstrumentProject(partProps.project);
  useMapRequest(request);
  useCloseToolOnBack();
  // A pan that starts at the left edge would close the project.
  useBackGestureLock();

  function handleMapLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    map.handleResize({ widthPt: layout.width, heightPt: layout.height });
  }

  return (
    <View style={styles.screen}>
      <ProjectStrip project={partProps.project} />
      <View style={[styles.body, isWideLayout && styles.wideBody]}>
        <View style={styles.body}>
          {hasToolbar && (
            <SafeArea edges={mapEdges} style={styles.toolbar}>
              <MapToolbar {...partProps} />
            </SafeArea>
          )}
          <LostDeviceBanner edges={mapEdges} />
          <View style={styles.body}>
            <View
              onLayout={handleMapLayout}
              style={[StyleSheet.absoluteFill, hasBottomPanel && styles.underPanelCorners]}
            >
              <MapCanvas {...partProps} />
              {tool?.Foreground && <tool.Foreground {...partProps} />}
            </View>
            <SafeArea edges={mapEdges} style={styles.controls}>
              <FloatingControls {...partProps} />
            </SafeArea>
          </View>
        </View>
        {tool && (
          <SafeArea
            edges={isWideLayout ? ['right'] : []}
            style={isWideLayout ? styles.sidePanel : styles.bottomPanel}
          >
            <tool.Panel {...partProps} />
          </SafeArea>
        )}
      </View>
      {tool?.isInspector ? (
        <SafeArea edges={['bottom']} style={styles.panelInset} />
      ) : (
        <View style={styles.footer}>
          {!tool && !isWideLayout && (
            <>
              <ActiveLayerPicker {...partProps} />
              <View style={styles.footerRule} />
            </>
          )}
          <PositionStatusBar project={partProps.project} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surface },
  body: { flex: 1 },
  wideBody: { flexDirection: 'row' },
  toolbar: { borderBottomWidth: 1, borderColor: colors.border },
  controls: { flex: 1, pointerEvents: 'box-none' },
  underPanelCorners: { bottom: -radii.sheet },
  bottomPanel: { maxHeight: '64%' },
  sidePanel: {
    width: sizes.sidePanelWidth,
    boxSizing: 'content-box',
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderColor: colors.border,
  },
  panelInset: { backgroundColor: colors.surface },
  footerRule: { height: 1, marginHorizontal: spacing.lg, backgroundColor: colors.border },
  footer: { borderTopWidth: 2, borderColor: colors.brand },
});
