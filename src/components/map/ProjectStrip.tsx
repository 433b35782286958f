import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { SafeArea } from '@/components/shared/SafeArea';
import { getCrs } from '@/domain/geodesy/crs';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';
import { fontFamilies } from '@/theme/typography';

import type { MapPartProps } from './types';

export function ProjectStrip({ project }: Pick<MapPartProps, 'project'>): ReactElement {
  return (
    <SafeArea edges={['top', 'left', 'right']} style={styles.strip}>
      <View style={styles.row}>
        <AppText
          role="heading"
          variant="label"
          color={colors.textOnBrand}
          numberOfLines={1}
          style={styles.name}
        >
          {project.name}
        </AppText>
        <AppText
          variant="captionStrong"
          color={colors.actionOnBrand}
          numberOfLines={1}
          style={styles.crs}
        >
          {getCrs(project.crsCode).shortName}
        </AppText>
      </View>
    </SafeArea>
  );
}

const styles = StyleSheet.create({
  strip: { backgroundColor: colors.brand },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  name: { flex: 1, fontFamily: fontFamilies.title },
  crs: { maxWidth: '45%' },
});
