import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Badge } from '@/components/shared/Badge';
import { Card } from '@/components/shared/Card';
import { IconButton } from '@/components/shared/IconButton';
import { Row } from '@/components/shared/Row';
import { Touchable } from '@/components/shared/Touchable';
import { getCrs } from '@/domain/geodesy/crs';
import type { ProjectSummary } from '@/domain/projects/types';
import { useFormatters } from '@/hooks/useFormatters';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

import { ProjectThumbnail } from './ProjectThumbnail';

interface ProjectCardProps {
  project: ProjectSummary;
  onOpen: () => void;
  onOpenMenu: () => void;
}

export function ProjectCard({ project, onOpen, onOpenMenu }: ProjectCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const summary = [
    t('common.featureCount', { count: project.featureCount }),
    t('projects.editedAt', { time: formatRelativeTime(project.updatedAt) }),
  ].join(' · ');

  return (
    <View>
      <Touchable aria-label={project.name} accessibilityHint={summary} onPress={onOpen}>
        <Card style={styles.card}>
          <ProjectThumbnail project={project} />
          <View style={styles.texts}>
            <AppText variant="heading" numberOfLines={2} style={styles.name}>
              {project.name}
            </AppText>
            <AppText variant="caption" isMuted>
              {summary}
            </AppText>
            <Row style={styles.badges}>
              <Badge label={getCrs(project.crsCode).shortName} />
              {project.draftCount > 0 && (
                <Badge
                  intent="warning"
                  label={t('projects.draftCount', { count: project.draftCount })}
                />
              )}
            </Row>
          </View>
        </Card>
      </Touchable>
      <View style={styles.menuButton}>
        <IconButton
          icon="dots-vertical"
          color={colors.textMutedOnBrand}
          label={t('projects.menu', { name: project.name })}
          onPress={onOpenMenu}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  texts: { flex: 1, gap: 2 },
  name: { marginRight: 22 },
  badges: { marginTop: 6, gap: 6 },
  menuButton: { position: 'absolute', top: spacing.xs / 2, right: 0 },
});
