import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { IconButton } from '@/components/shared/IconButton';
import { ResumeCard } from '@/components/shared/ResumeCard';
import type { UnfinishedWork } from '@/domain/recording/types';
import { useUnfinishedWorkActions } from '@/hooks/recording/useUnfinishedWork';
import { colors } from '@/theme/colors';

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
    <ResumeCard
      title={t(`recording.unfinished.${work.geometryType}`)}
      subtitle={`${work.layerName} · ${stageText}`}
      declineButton={
        <IconButton
          icon="trash-can-outline"
          color={colors.danger}
          label={t('common.discard')}
          onPress={discardWork}
        />
      }
      onResume={resumeWork}
      style={style}
    >
      {children}
    </ResumeCard>
  );
}
