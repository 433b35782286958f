import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { IconButton } from '@/components/shared/IconButton';
import { ProgressBar } from '@/components/shared/ProgressBar';
import { Row } from '@/components/shared/Row';
import { useRasterImportJobs } from '@/hooks/rasters/useRasterImportJobs';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

interface RasterImportJobsProps {
  projectId: string;
}

/** One card for each raster import of the project that is running or queued. */
export function RasterImportJobs({ projectId }: RasterImportJobsProps): ReactElement[] {
  const { t } = useTranslation();
  return useRasterImportJobs(projectId).map(({ path, fileName, progressFraction, cancel }) => (
    <Card key={path} style={styles.card}>
      <Row style={styles.heading}>
        <AppText variant="bodyStrong" numberOfLines={1} style={styles.fileName}>
          {fileName}
        </AppText>
        <AppText variant="label" isMuted>
          {t('rasters.progress.percent', { percent: Math.round(progressFraction * 100) })}
        </AppText>
        <IconButton
          icon="close"
          color={colors.textMuted}
          label={t('rasters.progress.cancel', { fileName })}
          onPress={cancel}
        />
      </Row>
      <ProgressBar fraction={progressFraction} label={t('rasters.progress.label', { fileName })} />
    </Card>
  ));
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.xs },
  heading: { alignItems: 'center', marginRight: -spacing.md },
  fileName: { flex: 1 },
});
