import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/theme/metrics';

interface ToolRowProps {
  children: ReactNode;
}

/** `ToolButton`s in a panel. It scrolls when they do not fit, since a second row would hide the map. */
export function ToolRow({ children }: ToolRowProps): ReactElement {
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.viewport}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  viewport: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: { flexGrow: 1, gap: 6, paddingHorizontal: spacing.lg },
});
