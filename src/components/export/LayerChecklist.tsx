import xor from 'lodash/xor';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/shared/Icon';
import { ListCard } from '@/components/shared/ListCard';
import { ListRow } from '@/components/shared/ListRow';
import { Section } from '@/components/shared/Section';
import type { ExportCandidate } from '@/services/export/listExportCandidates';

interface LayerChecklistProps {
  candidates: ExportCandidate[];
  selectedLayerIds: string[];
  onChange: (layerIds: string[]) => void;
}

const LAYER_ICONS = {
  point: 'vector-point',
  line: 'vector-polyline',
  polygon: 'vector-polygon',
  mixed: 'shape-outline',
} as const;

export function LayerChecklist({
  candidates,
  selectedLayerIds,
  onChange,
}: LayerChecklistProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('export.layers.title')}>
      <ListCard>
        {candidates.map(({ layer, scope, featureCount }) => (
          <ListRow
            key={layer.id}
            leading={<Icon name={LAYER_ICONS[layer.geometryType ?? 'mixed']} color={layer.color} />}
            title={layer.name}
            subtitle={t(scope.featureIds ? 'export.layers.selection' : 'common.featureCount', {
              count: featureCount,
            })}
            control="checkbox"
            isChecked={selectedLayerIds.includes(layer.id)}
            onPress={() => onChange(xor(selectedLayerIds, [layer.id]))}
          />
        ))}
      </ListCard>
    </Section>
  );
}
