import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { DetailRow } from '@/components/shared/DetailRow';
import { ListCard } from '@/components/shared/ListCard';
import { Section } from '@/components/shared/Section';
import { Sheet } from '@/components/shared/Sheet';
import type { Project } from '@/domain/projects/types';
import { getTargetCoordinate } from '@/domain/stakeOut/targets';
import type { StakeTarget } from '@/domain/stakeOut/types';
import { usePositionAxes } from '@/hooks/position/usePositionAxes';
import { useDeleteTargets } from '@/hooks/stakeOut/useStakeTargets';
import { useFormatters } from '@/hooks/useFormatters';
import { useNotifications } from '@/hooks/useNotifications';

import { ResidualSummary } from './ResidualSummary';

interface TargetSheetProps {
  project: Project;
  target: StakeTarget;
  onClose: () => void;
}

export function TargetSheet({ project, target, onClose }: TargetSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { requestConfirmation } = useNotifications();
  const deletion = useDeleteTargets(project.id);
  const { name, stakedAt, heightReference } = target;
  const axes = usePositionAxes(
    { coordinate: getTargetCoordinate(target, project.crsCode), heightReference },
    project.crsCode,
    3,
  );

  async function handleDelete(): Promise<void> {
    const title = t('stakeOut.list.deleteOne.title', { name });
    const message = target.staked ? t('stakeOut.list.deleteOne.message') : undefined;
    if (
      await requestConfirmation({
        title,
        message,
        confirmLabel: t('common.delete'),
        isDestructive: true,
      })
    ) {
      deletion.run(target.id, onClose);
    }
  }

  return (
    <Sheet
      title={name}
      subtitle={
        stakedAt
          ? t('stakeOut.list.stakedAt', { time: formatDateTime(stakedAt) })
          : t('stakeOut.list.status.remaining')
      }
      onClose={onClose}
      footer={
        <Button
          variant="dangerOutline"
          icon="trash-can-outline"
          label={t('stakeOut.list.deleteOne.action')}
          onPress={handleDelete}
        />
      }
    >
      <ResidualSummary project={project} target={target} />
      <Section title={t('stakeOut.list.designCoordinates')}>
        <ListCard>
          {axes.map(({ label, value, suffix }) => (
            <DetailRow key={label} label={label} value={suffix ? `${value} ${suffix}` : value} />
          ))}
        </ListCard>
      </Section>
    </Sheet>
  );
}
