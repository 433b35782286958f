import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Badge } from '@/components/shared/Badge';
import { Touchable } from '@/components/shared/Touchable';
import { PaletteContext } from '@/contexts/PaletteContext';
import type { BackgroundPreset } from '@/domain/backgrounds/presets';
import { usePalette } from '@/hooks/usePalette';
import { lightPalette } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';
import { maxFontScales } from '@/theme/typography';

import { PresetIllustration } from './PresetIllustration';

interface PresetCardProps {
  presetId: BackgroundPreset['id'];
  isSelected: boolean;
  selectedLabel: string;
  onPress: () => void;
}

export function PresetCard({
  presetId,
  isSelected,
  selectedLabel,
  onPress,
}: PresetCardProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const title = t(`backgrounds.presets.${presetId}.title`);
  return (
    <Touchable
      aria-label={title}
      aria-selected={isSelected}
      disabled={isSelected}
      onPress={() => onPress()}
      style={[
        styles.card,
        {
          backgroundColor: palette.card,
          borderColor: isSelected ? palette.action : palette.border,
        },
      ]}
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
      {isSelected && (
        <View style={styles.badge}>
          <PaletteContext value={lightPalette}>
            <Badge isFloating intent="success" icon="check" label={selectedLabel} />
          </PaletteContext>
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
    borderWidth: 1.5,
    overflow: 'hidden',
  },
  texts: { padding: 10 },
  badge: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
