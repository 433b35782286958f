import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeliveryLinks } from '@/components/export/DeliveryLinks';
import { ListCard } from '@/components/shared/ListCard';
import { ListRow } from '@/components/shared/ListRow';
import { Sheet } from '@/components/shared/Sheet';
import type { Project } from '@/domain/projects/types';
import { useMap } from '@/hooks/map/useMap';

interface MapMenuProps {
  project: Project;
  onClose: () => void;
}

export function MapMenu({ project, onClose }: MapMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const map = useMap();
  const projectId = project.id;

  function closeBefore(action: () => void): () => void {
    return () => {
      onClose();
      action();
    };
  }

  return (
    <Sheet title={project.name} onClose={onClose}>
      <ListCard>
        <ListRow
          icon="ruler"
          title={t('recording.measure.title')}
          onPress={closeBefore(() => map.startTool('measure'))}
        />
        <ListRow
          icon="tray-arrow-down"
          title={t('map.importFile')}
          control="chevron"
          onPress={closeBefore(() => navigation.navigate('Import', { projectId }))}
        />
        <ListRow
          icon="gas-cylinder"
          title={t('gas.import.title')}
          control="chevron"
          onPress={closeBefore(() => navigation.navigate('GasImport', { projectId }))}
        />
        <ListRow
          icon="tune-variant"
          title={t('map.projectSettings')}
          control="chevron"
          onPress={closeBefore(() => navigation.navigate('ProjectEditor', { projectId }))}
        />
      </ListCard>
      <DeliveryLinks projectId={projectId} onNavigate={onClose} />
    </Sheet>
  );
}
