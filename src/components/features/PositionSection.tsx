import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/shared/ListCard';
import { ListRow } from '@/components/shared/ListRow';
import { Section } from '@/components/shared/Section';
import { getCrs } from '@/domain/geodesy/crs';

import type { FeaturePartProps } from './types';
import { VertexDetails } from './VertexDetails';
import { VertexList } from './VertexList';

export function PositionSection({
  project: { crsCode },
  details: { feature, layer, title },
}: FeaturePartProps): ReactElement {
  const { vertices } = feature;
  const { t } = useTranslation();
  const [isListOpen, setIsListOpen] = useState(false);
  const pointVertex = vertices.length === 1 ? vertices[0] : undefined;

  return (
    <Section title={`${t('features.sheet.position')} · ${getCrs(crsCode).shortName}`}>
      {pointVertex ? (
        <VertexDetails vertex={pointVertex} crsCode={crsCode} />
      ) : (
        <ListCard>
          <ListRow
            icon="format-list-numbered"
            title={t('features.vertexCount', { count: vertices.length })}
            subtitle={t('features.sheet.showVertices')}
            control="chevron"
            onPress={() => setIsListOpen(true)}
          />
        </ListCard>
      )}
      {isListOpen && (
        <VertexList
          title={title}
          vertices={vertices}
          crsCode={crsCode}
          classSettings={layer.accuracyClassSettings}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </Section>
  );
}
