import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MapFrame } from '@/components/map/MapFrame';
import { MapScreenProvider } from '@/components/map/MapScreenProvider';
import { QueryBoundary } from '@/components/shared/QueryBoundary';
import type { MapRequest } from '@/domain/map/types';
import { useLayersQuery } from '@/hooks/layers/useLayersQuery';
import { useInitialBoundsQuery } from '@/hooks/map/useMapQueries';
import { useProjectQuery } from '@/hooks/projects/useProjectQueries';

type MapScreenProps = StaticScreenProps<{ projectId: string; request?: MapRequest }>;

export function MapScreen({ route }: MapScreenProps): ReactElement {
  const { t } = useTranslation();
  const { projectId, request } = route.params;
  const projectQuery = useProjectQuery(projectId);
  const layersQuery = useLayersQuery(projectId);
  const boundsQuery = useInitialBoundsQuery(projectId);
  const title = t('map.title');

  return (
    <QueryBoundary query={boundsQuery} screenTitle={title}>
      {(initialBounds) => (
        <MapScreenProvider key={projectId} projectId={projectId} initialBounds={initialBounds}>
          <QueryBoundary query={projectQuery} screenTitle={title}>
            {(project) => (
              <QueryBoundary query={layersQuery} screenTitle={title}>
                {(layers) => <MapFrame project={project} layers={layers} request={request} />}
              </QueryBoundary>
            )}
          </QueryBoundary>
        </MapScreenProvider>
      )}
    </QueryBoundary>
  );
}
