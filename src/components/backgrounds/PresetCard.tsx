import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Badge } from '@/components/shared/Badge';
import { Touchable } from '@/components/shared/Touchable';
import type { BackgroundPreset } from '@/domain/backgrounds/presets';
import { colors } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';
import { maxFontScales } from '@/theme/typography';

import { PresetIllustration } from './PresetIllustration';

interface PresetCardProps {
  presetId: BackgroundPreset['id'];
  isInProject: boolean;
  onPress: () => void;
}

export function PresetCard({ presetId, isInProject, onPress }: PresetCardProps): ReactElement {
  const { t } = useTranslation();
  const title = t(`backgrounds.presets.${presetId}.title`);
  return (
    <Touchable
      aria-label={title}
      disabled={isInProject}
      onPress={() => onPress()}
      style={styles.card}
    >
      <PresetIllustration presetId={presetId} />
      <View style={styles.texts}>
        <AppText variant="label" maxFontSizeMultiplier={maxFontScales.buttonLabel}>
          {title}
        </AppText>
        <AppText variant="caption" isMuted>
          {t(`backgrounds.presets.${presetId}.description`)}
        </AppText>
      </View>
      {isInProject && (
        <View style={styles.badge}>
          <Badge intent="success" icon="check" label={t('backgrounds.inProject')} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexBasis: '45%',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
    overflow: 'hidden',
  },
  texts: { padding: 10, borderTopWidth: 1, borderTopColor: colors.border },
  badge: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
