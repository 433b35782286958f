import xor from 'lodash/xor';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LayerSymbol } from '@/components/layers/LayerSymbol';
import { ListCard } from '@/components/shared/ListCard';
import { ListRow } from '@/components/shared/ListRow';
import { Section } from '@/components/shared/Section';
import type { ExportCandidate } from '@/services/export/listExportCandidates';

interface LayerChecklistProps {
  candidates: ExportCandidate[];
  selectedLayerIds: string[];
  onChange: (layerIds: string[]) => void;
}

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
            leading={<LayerSymbol layer={layer} />}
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
