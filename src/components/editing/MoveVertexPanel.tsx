import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AimingTools } from '@/components/recording/AimingTools';
import { DistanceFigure } from '@/components/recording/DistanceFigure';
import { Button } from '@/components/shared/Button';
import { Panel } from '@/components/shared/Panel';
import { Row } from '@/components/shared/Row';
import { locateVertex } from '@/domain/features/shape';
import type { Vertex } from '@/domain/features/types';
import {
  useCrosshairVertex,
  usePlaceAtCrosshair,
  usePlaceOnPress,
} from '@/hooks/recording/useAiming';
import type { EditingSession } from '@/services/editing/editingService';

interface MoveVertexPanelProps {
  session: EditingSession;
  onMove: (target: Vertex) => void;
  onClose: () => void;
}

export function MoveVertexPanel({ session, onMove, onClose }: MoveVertexPanelProps): ReactElement {
  const { t } = useTranslation();
  const { id: projectId, crsCode } = session.project;
  const { shape, selectedIndex } = session.value;
  const crosshairVertex = useCrosshairVertex(projectId);
  const placeAtCrosshair = usePlaceAtCrosshair(projectId, onMove);
  usePlaceOnPress(projectId, onMove);
  return (
    <Panel
      title={t('editing.move.title', { number: selectedIndex + 1 })}
      subtitle={t('recording.digitize.hint')}
      onClose={onClose}
      footer={
        <Row>
          <Button variant="outline" label={t('common.back')} onPress={onClose} />
          <Button
            variant="accent"
            icon="check"
            isWide
            label={t('editing.move.confirm')}
            onPress={placeAtCrosshair}
          />
        </Row>
      }
    >
      <Row>
        <DistanceFigure
          label={t('editing.move.shift')}
          vertex={locateVertex(shape, selectedIndex).vertex}
          liveEnd={crosshairVertex?.coordinate ?? null}
          crsCode={crsCode}
        />
        <Row isSingleLine style={styles.tools}>
          <AimingTools crsCode={crsCode} onTypeVertex={onMove} />
        </Row>
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({ tools: { flex: 1.5 } });
