import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/shared/Icon';
import { ListRow } from '@/components/shared/ListRow';
import type { FeatureFinding, FindingKind } from '@/domain/check/types';
import { useFormatters } from '@/hooks/useFormatters';

interface FindingRowProps {
  finding: FeatureFinding;
  onSelect: (finding: FeatureFinding) => void;
}

const FINDING_ICONS: Record<FindingKind, IconName> = {
  draft: 'pencil-outline',
  emptyRequiredField: 'form-textbox',
  selfIntersection: 'infinity',
  duplicatePoint: 'map-marker-multiple-outline',
  repeatedVertex: 'vector-point',
  lineEndGap: 'link-variant-off',
  missingZ: 'axis-z-arrow',
  mixedHeightReference: 'swap-vertical',
  accuracyOverThreshold: 'crosshairs-question',
};

export function FindingRow({ finding, onSelect }: FindingRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatAccuracy, formatLength } = useFormatters();
  const { kind, featureTitle, layerName, vertices, fieldLabels, lengthM } = finding;

  function describeVertices(): string | undefined {
    if (!vertices) return undefined;
    const number = vertices.firstIndex + 1;
    return vertices.count === 1
      ? t('features.vertex.name', { number })
      : t('check.vertexAndOthers', { number, count: vertices.count - 1 });
  }

  function describeLength(): string | undefined {
    if (lengthM === undefined) return undefined;
    const title = finding.otherFeatureTitle;
    return title === undefined
      ? `±${formatAccuracy(lengthM)}`
      : t('check.distanceFrom', { distance: formatLength(lengthM, 3), title });
  }

  const details = [layerName, fieldLabels?.join(', '), describeVertices(), describeLength()];
  return (
    <ListRow
      icon={FINDING_ICONS[kind]}
      title={featureTitle}
      subtitle={compact(details).join(' · ')}
      control="chevron"
      onPress={() => onSelect(finding)}
    />
  );
}
