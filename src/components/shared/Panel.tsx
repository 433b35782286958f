import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { colors } from '@/theme/colors';
import { radii, shadows } from '@/theme/metrics';

import { PanelContent, type PanelContentProps } from './PanelContent';
import { PanelHeader, type PanelHeaderProps } from './PanelHeader';

type PanelProps = PanelHeaderProps & PanelContentProps;

/**
 * A tool's panel beside or under the map, which stays usable. Its parent positions it and limits
 * its height. Swiping its header down hides all but the header and the footer.
 */
export function Panel({ hasList, footer, children, ...headerProps }: PanelProps): ReactElement {
  const isWideLayout = useIsWideLayout();
  const [isCollapsed, setIsCollapsed] = useState(false);
  const swipeGesture = Gesture.Pan()
    .activeOffsetY([-12, 12])
    .runOnJS(true)
    .onUpdate((event) => setIsCollapsed(event.translationY > 0));

  return (
    <View style={[styles.panel, isWideLayout ? styles.sidePanel : styles.bottomPanel]}>
      <GestureDetector gesture={swipeGesture}>
        <View collapsable={false}>
          <PanelHeader {...headerProps} />
        </View>
      </GestureDetector>
      <PanelContent hasList={hasList} isCollapsed={isCollapsed && !isWideLayout} footer={footer}>
        {children}
      </PanelContent>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexShrink: 1, backgroundColor: colors.surface },
  bottomPanel: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    boxShadow: shadows.sheet,
  },
  sidePanel: { flexGrow: 1 },
});
