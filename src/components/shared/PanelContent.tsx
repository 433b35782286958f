import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useHasRoomForFooter } from '@/hooks/useHasRoomForFooter';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

export interface PanelContentProps {
  /** Set it when `children` holds its own list: the content then fills the panel and does not scroll. */
  hasList?: boolean;
  /** Stays visible under the content. Usually a `Row` of buttons. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function PanelContent({
  hasList = false,
  isCollapsed = false,
  footer,
  children,
}: PanelContentProps & { isCollapsed?: boolean }): ReactElement {
  const [viewportHeightPt, setViewportHeightPt] = useState(Infinity);
  const [contentHeightPt, setContentHeightPt] = useState(0);
  const hasRoomForFooter = useHasRoomForFooter();
  const isClipped = !isCollapsed && contentHeightPt - spacing.sm > viewportHeightPt;
  return (
    <>
      {hasList ? (
        <View style={[styles.content, styles.list, isCollapsed && styles.collapsed]}>
          {children}
        </View>
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          onLayout={(event) => setViewportHeightPt(event.nativeEvent.layout.height)}
          onContentSizeChange={(_widthPt, heightPt) => setContentHeightPt(heightPt)}
          style={isCollapsed && styles.collapsed}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      )}
      {footer ? (
        <View
          style={[
            styles.content,
            hasList && styles.listFooter,
            isClipped && styles.separatedFooter,
            !hasRoomForFooter && styles.collapsed,
          ]}
        >
          {footer}
        </View>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  // A virtualized list has no height of its own. This one shrinks to the available height.
  list: { height: 640, flexGrow: 1, flexShrink: 1, paddingBottom: 0 },
  listFooter: { paddingTop: spacing.md },
  // The negative margin keeps the height, so that the separator cannot change `isClipped`.
  separatedFooter: {
    marginTop: -spacing.sm - 1,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  collapsed: { display: 'none' },
});
