import type { ReactElement, Ref } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';

import { sizes, spacing } from '@/theme/metrics';

interface ScrollBodyProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
  /** Lets the end of the content scroll clear of the screen's floating action. */
  hasFloatingAction?: boolean;
}

/** The padded, scrolling content of a `Screen`. */
export function ScrollBody({
  hasFloatingAction = false,
  contentContainerStyle,
  ...scrollProps
}: ScrollBodyProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...scrollProps}
      contentContainerStyle={[
        styles.content,
        hasFloatingAction && styles.floatingActionInset,
        contentContainerStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
  floatingActionInset: { paddingBottom: sizes.control + 2 * spacing.lg },
});
