import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';

import { RasterImportJobs } from '@/components/rasters/RasterImportJobs';
import { EmptyState } from '@/components/shared/EmptyState';
import { ScrollBody } from '@/components/shared/ScrollBody';
import { Section } from '@/components/shared/Section';
import { SortableList } from '@/components/shared/SortableList';
import { TrackSection } from '@/components/tracks/TrackSection';
import { sortByDrawOrder } from '@/domain/layers/drawOrder';
import type { Layer } from '@/domain/layers/types';
import { useReorderLayers } from '@/hooks/layers/useLayerMutations';

import { LayerRow } from './LayerRow';

interface LayerSectionsProps {
  projectId: string;
  layers: Layer[];
}

/** Lists the layers as the map stacks them, the top one first. */
export function LayerSections({ projectId, layers }: LayerSectionsProps): ReactElement {
  const { t } = useTranslation();
  const scrollRef = useAnimatedRef<ScrollView>();
  const reordering = useReorderLayers();
  const sortedLayers = sortByDrawOrder(layers).reverse();
  const kinds = [...new Set(sortedLayers.map((layer) => layer.kind))];

  return (
    <ScrollBody ref={scrollRef}>
      <RasterImportJobs projectId={projectId} />
      {layers.length === 0 && (
        <EmptyState
          icon="layers-outline"
          title={t('layers.empty.title')}
          message={t('layers.empty.message')}
        />
      )}
      {kinds.map((kind) => (
        <Section key={kind} title={t(`layers.kind.${kind}`)}>
          <SortableList
            items={sortedLayers.filter((layer) => layer.kind === kind)}
            getKey={(layer) => layer.id}
            getName={(layer) => layer.name}
            renderItem={(layer) => <LayerRow layer={layer} />}
            onReorder={(reorderedLayers) =>
              reordering.run(reorderedLayers.map((layer) => layer.id))
            }
            scrollableRef={scrollRef}
          />
        </Section>
      ))}
      <TrackSection projectId={projectId} />
    </ScrollBody>
  );
}
