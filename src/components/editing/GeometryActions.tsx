import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ToolButton } from '@/components/shared/ToolButton';
import type { FeatureWithVertices } from '@/domain/features/types';
import { getGeometryType } from '@/domain/geometry/coordinates';
import { useEditingActions } from '@/hooks/editing/useEditing';
import { useRecordingActions } from '@/hooks/recording/useRecordingActions';

import { ContinueLineSheet } from './ContinueLineSheet';

interface GeometryActionsProps {
  feature: FeatureWithVertices;
}

/** The tool buttons of the Feature sheet that change the geometry of an editable feature. */
export function GeometryActions({ feature }: GeometryActionsProps): ReactElement {
  const { t } = useTranslation();
  const { startEdit } = useEditingActions();
  const { resumeDraft } = useRecordingActions();
  const [isChoosingEnd, setIsChoosingEnd] = useState(false);
  return (
    <>
      <ToolButton
        icon="vector-polyline-edit"
        label={t('editing.action')}
        accessibilityLabel={t('editing.actionLabel')}
        onPress={() => startEdit(feature.id)}
      />
      {getGeometryType(feature.geometry) === 'line' && (
        <ToolButton
          icon="ray-start-arrow"
          label={t('editing.continueLine.action')}
          accessibilityLabel={t('editing.continueLine.title')}
          onPress={() => setIsChoosingEnd(true)}
        />
      )}
      {isChoosingEnd && (
        <ContinueLineSheet
          vertices={feature.vertices}
          onSelect={(end) => resumeDraft(feature.id, end)}
          onClose={() => setIsChoosingEnd(false)}
        />
      )}
    </>
  );
}
