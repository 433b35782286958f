import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/shared/ListCard';
import { ListRow } from '@/components/shared/ListRow';
import { NameDialog } from '@/components/shared/NameDialog';
import { Sheet } from '@/components/shared/Sheet';
import { useReturnToMap } from '@/hooks/map/useReturnToMap';
import { useTrackFigures } from '@/hooks/tracks/useTrackFigures';
import { useDeleteTrack, useEditTrack, useRevealTrack } from '@/hooks/tracks/useTracks';
import { useFormatters } from '@/hooks/useFormatters';
import { useNotifications } from '@/hooks/useNotifications';

import { TrackExportSheet } from './TrackExportSheet';
import { TrackPlan } from './TrackPlan';
import type { TrackProps } from './types';

interface TrackMenuProps extends TrackProps {
  onClose: () => void;
}

export function TrackMenu({ track, onClose }: TrackMenuProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { requestConfirmation } = useNotifications();
  const { summary, pointCount } = useTrackFigures(track);
  const returnToMap = useReturnToMap(track.projectId);
  const revealing = useRevealTrack();
  const edit = useEditTrack(track.id);
  const deletion = useDeleteTrack();
  const [step, setStep] = useState<'menu' | 'rename' | 'export'>('menu');

  function handleShow(): void {
    revealing.run(track.id, (bounds) => {
      onClose();
      returnToMap({ type: 'fitBounds', bounds });
    });
  }

  async function handleDelete(): Promise<void> {
    const title = t('tracks.delete.title', { name: track.name });
    const message = t('tracks.delete.message');
    if (
      await requestConfirmation({
        title,
        message,
        confirmLabel: t('common.delete'),
        isDestructive: true,
      })
    ) {
      deletion.run(track.id);
    }
  }

  if (step === 'rename') {
    return (
      <NameDialog
        title={t('common.rename')}
        initialName={track.name}
        isBusy={edit.isPending}
        onSubmit={(name) => edit.run({ name }, onClose)}
        onCancel={onClose}
      />
    );
  }
  if (step === 'export') {
    return <TrackExportSheet track={track} onClose={onClose} />;
  }
  return (
    <Sheet
      title={track.name}
      subtitle={`${formatDateTime(track.startedAt)} · ${summary}`}
      onClose={onClose}
    >
      <TrackPlan track={track} />
      <ListCard>
        {pointCount > 0 && (
          <ListRow icon="map-outline" title={t('tracks.showOnMap')} onPress={handleShow} />
        )}
        <ListRow
          icon="pencil-outline"
          title={t('common.rename')}
          onPress={() => setStep('rename')}
        />
        {pointCount > 0 && (
          <ListRow
            icon="export-variant"
            title={t('tracks.export.action')}
            onPress={() => setStep('export')}
          />
        )}
        <ListRow
          icon="trash-can-outline"
          title={t('tracks.delete.action')}
          isDestructive
          onPress={handleDelete}
        />
      </ListCard>
    </Sheet>
  );
}
