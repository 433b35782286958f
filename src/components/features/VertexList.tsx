import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ClassBadge } from '@/components/accuracyClass/ClassBadge';
import { ClassSummary } from '@/components/accuracyClass/ClassSummary';
import { Divider } from '@/components/shared/Divider';
import { FullScreenLayer } from '@/components/shared/FullScreenLayer';
import { ListRow } from '@/components/shared/ListRow';
import { Sheet } from '@/components/shared/Sheet';
import { classifyVertex } from '@/domain/accuracyClass/classify';
import type { AccuracyClassSettings } from '@/domain/accuracyClass/types';
import type { Vertex } from '@/domain/features/types';
import { getCrs } from '@/domain/geodesy/crs';
import { useFormatters } from '@/hooks/useFormatters';
import { getEstimatePrefix } from '@/i18n/describeMeasurement';

import { FixBadge } from './FixBadge';
import { VertexDetails } from './VertexDetails';

interface VertexListProps {
  title: string;
  vertices: Vertex[];
  crsCode: string;
  classSettings: AccuracyClassSettings | null;
  onClose: () => void;
}

export function VertexList({
  title,
  vertices,
  crsCode,
  classSettings,
  onClose,
}: VertexListProps): ReactElement {
  const { t } = useTranslation();
  const { formatAccuracy } = useFormatters();
  const [openIndex, setOpenIndex] = useState(-1);
  const openVertex = vertices[openIndex];
  const getVertexName = (vertexIndex: number): string =>
    t('features.vertex.name', { number: vertexIndex + 1 });

  function summarizeVertex(vertex: Vertex): string {
    const { measurement, origin } = vertex;
    if (!measurement) {
      return t(`features.origin.${origin}`);
    }
    const accuracy = getEstimatePrefix([vertex]) + formatAccuracy(measurement.horizontalAccuracyM);
    return `± ${accuracy} · ${t('features.sampleCount', { count: measurement.sampleCount })}`;
  }

  return (
    <FullScreenLayer
      title={title}
      subtitle={t('features.vertexCount', { count: vertices.length })}
      background="light"
      onClose={onClose}
    >
      <FlashList
        data={vertices}
        ItemSeparatorComponent={Divider}
        renderItem={({ item, index }) => (
          <ListRow
            title={getVertexName(index)}
            subtitle={summarizeVertex(item)}
            badge={
              classSettings ? (
                <ClassBadge accuracyClass={classifyVertex(item, classSettings)} />
              ) : (
                item.measurement && <FixBadge fixType={item.measurement.fixType} />
              )
            }
            onPress={() => setOpenIndex(index)}
          />
        )}
      />
      {openVertex && (
        <Sheet
          title={getVertexName(openIndex)}
          subtitle={getCrs(crsCode).shortName}
          onClose={() => setOpenIndex(-1)}
        >
          {classSettings && <ClassSummary vertices={[openVertex]} settings={classSettings} />}
          <VertexDetails vertex={openVertex} crsCode={crsCode} />
        </Sheet>
      )}
    </FullScreenLayer>
  );
}
