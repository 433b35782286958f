import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/shared/Button';
import { Sheet } from '@/components/shared/Sheet';
import { useUnfinishedWork } from '@/hooks/recording/useUnfinishedWork';
import { shadows } from '@/theme/metrics';

import { UnfinishedWorkCard } from './UnfinishedWorkCard';

interface UnfinishedWorkBannerProps {
  projectId: string;
}

/** Offers to resume or discard the latest draft, and lists the others on request. */
export function UnfinishedWorkBanner({
  projectId,
}: UnfinishedWorkBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const workItems = useUnfinishedWork(projectId);
  const [isListOpen, setIsListOpen] = useState(false);
  const latestWork = workItems[0];
  if (!latestWork) {
    return null;
  }
  if (isListOpen) {
    return (
      <Sheet title={t('recording.unfinished.listTitle')} onClose={() => setIsListOpen(false)}>
        {workItems.map((work) => (
          <UnfinishedWorkCard key={work.featureId} work={work} />
        ))}
      </Sheet>
    );
  }
  return (
    <UnfinishedWorkCard work={latestWork} style={styles.card}>
      {workItems.length > 1 && (
        <Button
          variant="text"
          label={t('recording.unfinished.others', { count: workItems.length - 1 })}
          onPress={() => setIsListOpen(true)}
        />
      )}
    </UnfinishedWorkCard>
  );
}

const styles = StyleSheet.create({
  card: { boxShadow: shadows.floating },
});
