import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { IconButton } from '@/components/shared/IconButton';
import type { UnfinishedWork } from '@/domain/recording/types';
import { useUnfinishedWorkActions } from '@/hooks/recording/useUnfinishedWork';
import { colors } from '@/theme/colors';
import { sizes, spacing } from '@/theme/metrics';

interface UnfinishedWorkCardProps {
  work: UnfinishedWork;
  style?: StyleProp<ViewStyle>;
  /** Shown under the buttons. */
  children?: ReactNode;
}

export function UnfinishedWorkCard({
  work,
  style,
  children,
}: UnfinishedWorkCardProps): ReactElement {
  const { t } = useTranslation();
  const { resumeWork, discardWork } = useUnfinishedWorkActions(work);
  const stageText = t(`recording.unfinished.${work.stage}`, { count: work.vertexCount });
  return (
    <Card style={[styles.card, style]}>
      <View style={styles.row}>
        <View style={styles.texts}>
          <AppText variant="label">{t(`recording.unfinished.${work.geometryType}`)}</AppText>
          <AppText variant="caption" isMuted numberOfLines={2}>
            {`${work.layerName} · ${stageText}`}
          </AppText>
        </View>
        <IconButton
          icon="trash-can-outline"
          color={colors.danger}
          label={t('common.discard')}
          onPress={discardWork}
        />
        <Button
          label={t('recording.unfinished.resume')}
          onPress={resumeWork}
          style={styles.resume}
        />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 6 },
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1, paddingLeft: spacing.sm },
  resume: { minHeight: sizes.target, paddingHorizontal: spacing.md },
});
