import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { Icon } from '@/components/shared/Icon';
import { Row } from '@/components/shared/Row';
import type { UnfinishedWork } from '@/domain/recording/types';
import { useUnfinishedWorkActions } from '@/hooks/recording/useUnfinishedWork';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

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
    <Card style={style}>
      <View style={styles.heading}>
        <Icon name="progress-pencil" color={colors.action} />
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{t(`recording.unfinished.${work.geometryType}`)}</AppText>
          <AppText variant="caption" isMuted numberOfLines={2}>
            {`${work.layerName} · ${stageText}`}
          </AppText>
        </View>
      </View>
      <Row>
        <Button variant="dangerOutline" isWide label={t('common.discard')} onPress={discardWork} />
        <Button isWide label={t('recording.unfinished.resume')} onPress={resumeWork} />
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
