import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackgroundChip } from '@/components/backgrounds/BackgroundChip';
import { Badge } from '@/components/shared/Badge';
import { ListRow } from '@/components/shared/ListRow';
import { useBackgroundProblem } from '@/hooks/backgrounds/useBackgroundStatus';
import { useEditLayer } from '@/hooks/layers/useLayerMutations';
import { useLayerSummary } from '@/hooks/layers/useLayerSummary';

import { LayerSymbol } from './LayerSymbol';
import type { LayerProps } from './types';
import { VisibilityButton } from './VisibilityButton';

export function LayerRow({ layer }: LayerProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const summary = useLayerSummary(layer);
  const problem = useBackgroundProblem(layer);
  const edit = useEditLayer(layer.id);
  const { id: layerId, projectId, name, visible } = layer;

  return (
    <ListRow
      leading={<LayerSymbol layer={layer} />}
      title={name}
      subtitle={problem?.cause ?? summary}
      onPress={() => navigation.navigate('Layer', { projectId, layerId })}
      trailing={
        <>
          {layer.kind === 'imported' && !layer.editable && (
            <Badge icon="lock-outline" label={t('layers.readOnly')} />
          )}
          <BackgroundChip layer={layer} isCompact />
          <VisibilityButton
            name={name}
            isVisible={visible}
            onPress={() => edit.run({ visible: !visible })}
          />
        </>
      }
    />
  );
}
