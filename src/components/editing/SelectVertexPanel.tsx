import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ShapeFigures } from '@/components/recording/ShapeFigures';
import { Button } from '@/components/shared/Button';
import { IconButton } from '@/components/shared/IconButton';
import { Notice } from '@/components/shared/Notice';
import { Panel } from '@/components/shared/Panel';
import { Row } from '@/components/shared/Row';
import { findPressAction } from '@/domain/editing/pressAction';
import { locateVertex } from '@/domain/features/shape';
import { toLngLat } from '@/domain/map/camera';
import { useEditingActions } from '@/hooks/editing/useEditing';
import { useMap, useMapPress } from '@/hooks/map/useMap';
import { useDraftToolStore } from '@/hooks/recording/useDraftToolStore';
import { useToolConfirmations } from '@/hooks/recording/useToolConfirmations';
import type { EditingSession } from '@/services/editing/editingService';

import { EditTools } from './EditTools';
import { VertexStepper } from './VertexStepper';

interface SelectVertexPanelProps {
  session: EditingSession;
  onCancel: () => void;
}

export function SelectVertexPanel({ session, onCancel }: SelectVertexPanelProps): ReactElement {
  const { t } = useTranslation();
  const map = useMap();
  const toolStore = useDraftToolStore();
  const { applyAction, saveEdit } = useEditingActions();
  const { confirmSelfIntersection } = useToolConfirmations();
  const { shape, selectedIndex, undoStack, redoStack } = session.value;
  const isPoint = shape.geometryType === 'point';
  const splitCount = shape.paths.filter((path) => path.role === 'splitOff').length;

  useMapPress((press) => {
    const action = findPressAction(session.value, press, session.project.crsCode);
    if (action) {
      applyAction(action);
    }
  });

  function centerOnVertex(vertexIndex: number): void {
    map.moveCamera({ center: toLngLat(locateVertex(shape, vertexIndex).vertex.coordinate) });
  }

  function handleStep(vertexIndex: number): void {
    applyAction({ type: 'select', vertexIndex });
    centerOnVertex(vertexIndex);
  }

  function handleMove(): void {
    toolStore.setState({ isMovingVertex: true });
    centerOnVertex(selectedIndex);
  }

  async function handleSave(): Promise<void> {
    if (await confirmSelfIntersection(shape)) {
      saveEdit();
    }
  }

  return (
    <Panel
      title={t('editing.title')}
      subtitle={t(isPoint ? 'editing.pointHint' : 'editing.hint')}
      onClose={onCancel}
      headerActions={
        <>
          <IconButton
            icon="undo"
            label={t('common.undo')}
            isDisabled={undoStack.length === 0}
            onPress={() => applyAction({ type: 'undo' })}
          />
          <IconButton
            icon="redo"
            label={t('editing.redo')}
            isDisabled={redoStack.length === 0}
            onPress={() => applyAction({ type: 'redo' })}
          />
        </>
      }
      footer={
        <Row>
          <Button variant="outline" label={t('common.cancel')} onPress={onCancel} />
          <Button isWide label={t('common.save')} onPress={() => void handleSave()} />
        </Row>
      }
    >
      {splitCount > 0 && (
        <Notice intent="info" message={t('editing.split', { count: splitCount + 1 })} />
      )}
      <VertexStepper shape={shape} selectedIndex={selectedIndex} onSelect={handleStep} />
      <EditTools session={session} onMove={handleMove} />
      {!isPoint && <ShapeFigures shape={shape} crsCode={session.project.crsCode} />}
    </Panel>
  );
}
