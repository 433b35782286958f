import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/shared/ListCard';
import { ListRow } from '@/components/shared/ListRow';
import { Row } from '@/components/shared/Row';
import { Sheet } from '@/components/shared/Sheet';
import { BACKGROUND_PRESETS, findPreset } from '@/domain/backgrounds/presets';
import { useAddPresetBackground } from '@/hooks/backgrounds/useAddPresetBackground';
import { useLayersQuery } from '@/hooks/layers/useLayersQuery';

import { PresetCard } from './PresetCard';

interface AddBackgroundSheetProps {
  projectId: string;
  onClose: () => void;
}

export function AddBackgroundSheet({ projectId, onClose }: AddBackgroundSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const presetsInProject = useLayersQuery(projectId).data?.map(findPreset) ?? [];
  const adding = useAddPresetBackground(projectId);

  function handleAddWms(): void {
    onClose();
    navigation.navigate('WmsEditor', { projectId });
  }

  return (
    <Sheet title={t('backgrounds.add')} onClose={onClose}>
      <Row>
        {BACKGROUND_PRESETS.map((preset) => (
          <PresetCard
            key={preset.id}
            presetId={preset.id}
            isSelected={presetsInProject.includes(preset)}
            selectedLabel={t('backgrounds.inProject')}
            onPress={() => adding.run(preset, onClose)}
          />
        ))}
      </Row>
      <ListCard>
        <ListRow
          icon="server-network"
          title={t('backgrounds.wms.title')}
          subtitle={t('backgrounds.wms.description')}
          control="chevron"
          onPress={handleAddWms}
        />
      </ListCard>
    </Sheet>
  );
}
