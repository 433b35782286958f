import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { MapPartProps } from '@/components/map/types';
import { AimingTools } from '@/components/recording/AimingTools';
import { DistanceFigure } from '@/components/recording/DistanceFigure';
import { ShapeFigures } from '@/components/recording/ShapeFigures';
import { Button } from '@/components/shared/Button';
import { Panel } from '@/components/shared/Panel';
import { Row } from '@/components/shared/Row';
import { ToolButton } from '@/components/shared/ToolButton';
import type { Vertex } from '@/domain/features/types';
import {
  createDraft,
  type Draft,
  getLastVertex,
  isRepeatedVertex,
  reduceDraft,
} from '@/domain/recording/draft';
import { useMap } from '@/hooks/map/useMap';
import {
  useCrosshairVertex,
  useInitialFollowMode,
  usePlaceAtCrosshair,
  usePlaceOnPress,
} from '@/hooks/recording/useAiming';
import { useDraftToolState, useDraftToolStore } from '@/hooks/recording/useDraftToolStore';

export function MeasurePanel({ project }: MapPartProps): ReactElement {
  const { t } = useTranslation();
  const { closeTool } = useMap();
  const toolStore = useDraftToolStore();
  const draft = useDraftToolState((state) => state.measureDraft);
  const crosshairVertex = useCrosshairVertex(project.id);
  const placeAtCrosshair = usePlaceAtCrosshair(project.id, handleAppend);
  usePlaceOnPress(project.id, handleAppend);
  useInitialFollowMode(false);
  useEffect(() => () => toolStore.setState({ measureDraft: createDraft('line') }), [toolStore]);
  const { shape } = draft;
  const isArea = shape.geometryType === 'polygon';
  const lastVertex = getLastVertex(draft);

  function setDraft(measureDraft: Draft): void {
    toolStore.setState({ measureDraft });
  }

  function handleAppend(vertex: Vertex): void {
    const { measureDraft } = toolStore.getState();
    if (!isRepeatedVertex(measureDraft, vertex.coordinate)) {
      setDraft(reduceDraft(measureDraft, { type: 'append', vertex }));
    }
  }

  function handleToggleArea(): void {
    setDraft({ ...draft, shape: { ...shape, geometryType: isArea ? 'line' : 'polygon' } });
  }

  return (
    <Panel
      title={t('recording.measure.title')}
      subtitle={t('recording.digitize.hint')}
      onClose={closeTool}
      footer={
        <Row isSingleLine>
          <Button
            variant="outline"
            label={t('common.clear')}
            onPress={() => setDraft(createDraft(shape.geometryType))}
          />
          <Button
            icon="plus"
            isWide
            label={t('recording.actions.addVertex')}
            onPress={placeAtCrosshair}
          />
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
        <ToolButton
          icon="undo"
          label={t('common.undo')}
          isDisabled={!lastVertex}
          onPress={() => setDraft(reduceDraft(draft, { type: 'undo' }))}
        />
        <ToolButton
          icon="vector-square"
          label={t('recording.figures.area')}
          isSelected={isArea}
          onPress={handleToggleArea}
        />
        <AimingTools crsCode={project.crsCode} onTypeVertex={handleAppend} />
      </Row>
    </Panel>
  );
}
