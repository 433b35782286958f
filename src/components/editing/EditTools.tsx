import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ToolButton } from '@/components/shared/ToolButton';
import { ToolRow } from '@/components/shared/ToolRow';
import { listAdjacentMidpoints } from '@/domain/editing/midpoint';
import { useEditingActions } from '@/hooks/editing/useEditing';
import { useServices } from '@/hooks/useServices';
import type { EditingSession } from '@/services/editing/editingService';

interface EditToolsProps {
  session: EditingSession;
  onMove: () => void;
}

export function EditTools({ session, onMove }: EditToolsProps): ReactElement {
  const { t } = useTranslation();
  const { averaging } = useServices();
  const { applyAction } = useEditingActions();
  const { shape, selectedIndex } = session.value;
  const [midpoint] = listAdjacentMidpoints(shape, selectedIndex, session.project.crsCode);
  return (
    <ToolRow>
      <ToolButton icon="cursor-move" label={t('editing.actions.move')} onPress={onMove} />
      <ToolButton
        icon="crosshairs-gps"
        label={t('editing.actions.remeasure')}
        accessibilityLabel={t('editing.actions.remeasureLabel')}
        onPress={() => averaging.startAverage(session.project)}
      />
      {midpoint && (
        <ToolButton
          icon="vector-polyline-plus"
          label={t('editing.actions.insert')}
          accessibilityLabel={t('editing.actions.insertLabel')}
          onPress={() => applyAction({ type: 'insertAfter', ...midpoint })}
        />
      )}
      {shape.geometryType === 'line' && (
        <ToolButton
          icon="content-cut"
          label={t('editing.actions.split')}
          onPress={() => applyAction({ type: 'split' })}
        />
      )}
      {(shape.geometryType !== 'point' || shape.hasMultiType) && (
        <ToolButton
          icon="vector-polyline-minus"
          isDestructive
          label={t('editing.actions.delete')}
          accessibilityLabel={t('editing.actions.deleteLabel')}
          onPress={() => applyAction({ type: 'delete' })}
        />
      )}
    </ToolRow>
  );
}
