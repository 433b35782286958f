import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClassSummary } from '@/components/accuracyClass/ClassSummary';
import { DepthSection } from '@/components/detector/DepthSection';
import type { MapPartProps } from '@/components/map/types';
import { IconButton } from '@/components/shared/IconButton';
import { Notice } from '@/components/shared/Notice';
import { Panel } from '@/components/shared/Panel';
import { QueryBoundary } from '@/components/shared/QueryBoundary';
import { computeBounds } from '@/domain/geometry/coordinates';
import { useFeatureDetailsQuery } from '@/hooks/features/useFeatureDetails';
import { useMap, useMapState } from '@/hooks/map/useMap';
import { useFormatters } from '@/hooks/useFormatters';

import { FeatureActions } from './FeatureActions';
import { FeatureAttributes } from './FeatureAttributes';
import { FeatureFigures } from './FeatureFigures';
import { FeatureSymbol } from './FeatureSymbol';
import { PositionSection } from './PositionSection';
import type { FeaturePartProps } from './types';

/** The panel of the selected feature. */
export function FeatureSheet({ project }: MapPartProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const { closeTool, fitBounds } = useMap();
  const detailsQuery = useFeatureDetailsQuery(useMapState((state) => state.selectedFeatureId));
  const details = detailsQuery.data;

  if (!details) {
    return (
      <Panel title={t('features.title')} onClose={closeTool}>
        <QueryBoundary query={detailsQuery}>
          {() => <Notice intent="neutral" message={t('common.errors.notFound')} />}
        </QueryBoundary>
      </Panel>
    );
  }

  const { feature, layer, title } = details;
  const status = layer.editable
    ? t('features.sheet.recorded', { time: formatRelativeTime(feature.createdAt) })
    : t('features.sheet.readOnly');
  const partProps: FeaturePartProps = { project, details };

  return (
    <Panel
      key={feature.id}
      title={title}
      subtitle={`${layer.name} · ${status}`}
      emblem={<FeatureSymbol feature={feature} layer={layer} />}
      headerActions={
        <IconButton
          icon="magnify-scan"
          label={t('features.sheet.zoom')}
          onPress={() => fitBounds(computeBounds(feature.geometry))}
        />
      }
      onClose={closeTool}
    >
      <FeatureActions {...partProps} />
      <FeatureFigures {...partProps} />
      {layer.accuracyClassSettings && (
        <ClassSummary vertices={feature.vertices} settings={layer.accuracyClassSettings} />
      )}
      <FeatureAttributes {...partProps} />
      <DepthSection {...partProps} />
      <PositionSection {...partProps} />
    </Panel>
  );
}
