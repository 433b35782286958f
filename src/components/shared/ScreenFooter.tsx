import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHasRoomForFooter } from '@/hooks/useHasRoomForFooter';
import { useIsLandscapePhone } from '@/hooks/useIsLandscapePhone';
import { readableColumn, spacing } from '@/theme/metrics';

import { Divider } from './Divider';
import { SafeArea } from './SafeArea';

interface ScreenFooterProps {
  children: ReactNode;
}

export function ScreenFooter({ children }: ScreenFooterProps): ReactElement {
  const isLandscapePhone = useIsLandscapePhone();
  const hasRoom = useHasRoomForFooter();
  return (
    <View style={!hasRoom && styles.hidden}>
      <Divider />
      <SafeArea edges={['left', 'right']}>
        <View style={[styles.content, isLandscapePhone && styles.compactContent]}>{children}</View>
      </SafeArea>
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
  content: {
    ...readableColumn,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  compactContent: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
