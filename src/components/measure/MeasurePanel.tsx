import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AimingTools } from '@/components/recording/AimingTools';
import { DistanceFigure } from '@/components/recording/DistanceFigure';
import { ShapeFigures } from '@/components/recording/ShapeFigures';
import { Button } from '@/components/shared/Button';
import { Panel } from '@/components/shared/Panel';
import { Row } from '@/components/shared/Row';
import { ToolButton } from '@/components/shared/ToolButton';
import type { Vertex } from '@/domain/features/types';
import type { Project } from '@/domain/projects/types';
import { createDraft, type Draft, getLastVertex, reduceDraft } from '@/domain/recording/draft';
import { useCrosshairVertex, usePlaceAtCrosshair } from '@/hooks/recording/useAiming';

interface MeasurePanelProps {
  project: Project;
  draft: Draft;
  onAppend: (vertex: Vertex) => void;
  onChange: (draft: Draft) => void;
  onClose: () => void;
}

export function MeasurePanel({ project, draft, onAppend, onChange, onClose }: MeasurePanelProps): ReactElement {
  const { t } = useTranslation();
  const crosshairVertex = useCrosshairVertex(project.id);
  const placeAtCrosshair = usePlaceAtCrosshair(project.id, onAppend);
  const { shape } = draft;
  const isArea = shape.geometryType === 'polygon';
  const lastVertex = getLastVertex(draft);

  function handleToggleArea(): void {
    onChange({ ...draft, shape: { ...shape, geometryType: isArea ? 'line' : 'polygon' } });
  }

  return (
    <Panel
      title={t('recording.measure.title')}
      subtitle={t('recording.digitize.hint')}
      onClose={onClose}
      footer={
        <Row>
          <Button variant="outline" label={t('common.clear')} onPress={() => onChange(createDraft(shape.geometryType))} />
          <Button icon="plus" isWide label={t('recording.actions.addVertex')} onPress={placeAtCrosshair} />
        </Row>
      }
    >
      <ShapeFigures shape={shape} crsCode={project.crsCode}>
        {!isArea && (
          <DistanceFigure
            label={t('recording.figures.fromLast')}
            vertex={lastVertex}
            liveEnd={crosshairVertex?.coordinate ?? null}
            crsCode={project.crsCode}
          />
        )}
      </ShapeFigures>
      <Row>
        <ToolButton icon="undo" label={t('common.undo')} isDisabled={!lastVertex} onPress={() => onChange(reduceDraft(draft, { type: 'undo' }))} />
        <ToolButton icon="vector-square" label={t('recording.figures.area')} isSelected={isArea} onPress={handleToggleArea} />
        <AimingTools crsCode={project.crsCode} onTypeVertex={onAppend} />
      </Row>
    </Panel>
  );
}
