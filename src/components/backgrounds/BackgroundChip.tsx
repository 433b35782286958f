import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/shared/Badge';
import { Touchable } from '@/components/shared/Touchable';
import type { Layer } from '@/domain/layers/types';
import { useBackgroundProblem } from '@/hooks/backgrounds/useBackgroundStatus';
import { sizes } from '@/theme/metrics';

interface BackgroundChipProps {
  layer: Layer;
  /** Leaves out the name and the cause, for a row that shows them already. */
  isCompact?: boolean;
}

/** The offline or error chip of an online background. Pressing an error chip retries. */
export function BackgroundChip({
  layer,
  isCompact = false,
}: BackgroundChipProps): ReactElement | null {
  const { t } = useTranslation();
  const problem = useBackgroundProblem(layer);
  if (!problem) {
    return null;
  }
  const values = { name: layer.name, cause: problem.cause };
  const label = isCompact
    ? t(`backgrounds.status.${problem.kind}`)
    : t(`backgrounds.status.${problem.kind}Chip`, values);
  if (problem.kind === 'offline') {
    return (
      <Badge intent="warning" icon="cloud-off-outline" label={label} isFloating={!isCompact} />
    );
  }
  return (
    <Touchable
      aria-label={t('backgrounds.status.retryLayer', values)}
      accessibilityHint={problem.cause}
      onPress={problem.retry}
      style={[styles.target, isCompact && styles.centered]}
    >
      <Badge intent="danger" icon="refresh" label={label} isFloating={!isCompact} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.target, maxWidth: '100%' },
  centered: { justifyContent: 'center' },
});
