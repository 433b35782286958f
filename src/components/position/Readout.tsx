import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { usePalette } from '@/hooks/usePalette';
import { spacing } from '@/theme/metrics';

interface ReadoutProps {
  label: string;
  value: string;
  isEditable?: boolean;
}

export function Readout({ label, value, isEditable = false }: ReadoutProps): ReactElement {
  const palette = usePalette();
  return (
    <View>
      <AppText variant="caption" isMuted>
        {label}
      </AppText>
      <View style={styles.line}>
        <AppText variant="bodyStrong" style={styles.value}>
          {value}
        </AppText>
        {isEditable && <Icon name="pencil-outline" size={16} color={palette.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  value: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
