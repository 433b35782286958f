import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddBackgroundSheet } from '@/components/backgrounds/AddBackgroundSheet';
import { ListCard } from '@/components/shared/ListCard';
import { ListRow } from '@/components/shared/ListRow';
import { Sheet } from '@/components/shared/Sheet';

interface AddLayerSheetProps {
  projectId: string;
  onClose: () => void;
}

export function AddLayerSheet({ projectId, onClose }: AddLayerSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isChoosingBackground, setIsChoosingBackground] = useState(false);

  if (isChoosingBackground) {
    return <AddBackgroundSheet projectId={projectId} onClose={onClose} />;
  }

  function openScreen(routeName: 'NewLayer' | 'Import' | 'RasterImport'): void {
    onClose();
    navigation.navigate(routeName, { projectId });
  }

  const options = [
    { id: 'capture', icon: 'map-marker-plus-outline', onPress: () => openScreen('NewLayer') },
    { id: 'vector', icon: 'file-cad', onPress: () => openScreen('Import') },
    { id: 'online', icon: 'earth', onPress: () => setIsChoosingBackground(true) },
    { id: 'raster', icon: 'image-outline', onPress: () => openScreen('RasterImport') },
  ] as const;

  return (
    <Sheet title={t('layers.add.title')} onClose={onClose}>
      <ListCard>
        {options.map(({ id, icon, onPress }) => (
          <ListRow
            key={id}
            icon={icon}
            title={t(`layers.add.${id}.title`)}
            subtitle={t(`layers.add.${id}.description`)}
            control="chevron"
            onPress={onPress}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
