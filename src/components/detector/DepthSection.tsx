import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { FeaturePartProps } from '@/components/features/types';
import { ListCard } from '@/components/shared/ListCard';
import { ListRow } from '@/components/shared/ListRow';
import { PickerSheet } from '@/components/shared/PickerSheet';
import { Section } from '@/components/shared/Section';
import { computeDepthProfile } from '@/domain/detector/depths';
import { getGeometryType } from '@/domain/geometry/coordinates';
import { useReadingFormatters, useSetVertexDepth } from '@/hooks/detector/useDetector';

import { DepthDialog } from './DepthDialog';
import { DepthProfile } from './DepthProfile';

/** The depth profile of a line, and the way to type the depth of any of its vertices. */
export function DepthSection({
  project,
  details: { feature, layer },
}: FeaturePartProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDepth } = useReadingFormatters();
  const depthUpdate = useSetVertexDepth();
  const [isChoosing, setIsChoosing] = useState(false);
  const [vertexIndex, setVertexIndex] = useState<number | null>(null);
  const { id: featureId, vertices } = feature;
  const geometryType = getGeometryType(feature.geometry);
  const hasProfile = geometryType === 'line' && vertices.some(({ reading }) => reading?.depthM);
  if (geometryType === 'polygon' || (!hasProfile && !layer.editable)) {
    return null;
  }

  function handleVertexSelect(index: number): void {
    setIsChoosing(false);
    setVertexIndex(index);
  }

  return (
    <Section title={t(hasProfile ? 'detector.profile.title' : 'features.vertex.depth')}>
      {hasProfile && <DepthProfile points={computeDepthProfile(feature, project.crsCode)} />}
      {layer.editable && (
        <ListCard>
          <ListRow
            icon="arrow-collapse-down"
            title={t('detector.enterDepth')}
            control="chevron"
            onPress={() => (vertices.length === 1 ? setVertexIndex(0) : setIsChoosing(true))}
          />
        </ListCard>
      )}
      {isChoosing && (
        <PickerSheet
          title={t('detector.enterDepth')}
          choices={vertices.map(({ reading }, index) => ({
            value: index,
            label: t('detector.vertex', { number: index + 1 }),
            description: formatDepth(reading),
          }))}
          selectedValues={[]}
          onSelect={handleVertexSelect}
          onClose={() => setIsChoosing(false)}
        />
      )}
      {vertexIndex !== null && (
        <DepthDialog
          title={
            vertices.length === 1
              ? t('detector.enterDepth')
              : t('detector.vertex', { number: vertexIndex + 1 })
          }
          reading={vertices[vertexIndex]?.reading ?? null}
          onSubmit={(depthM) =>
            depthUpdate.run({ featureId, vertexIndex, depthM }, () => setVertexIndex(null))
          }
          onCancel={() => setVertexIndex(null)}
        />
      )}
    </Section>
  );
}
