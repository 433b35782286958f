import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { MapPartProps } from '@/components/map/types';
import { Button } from '@/components/shared/Button';
import { Panel } from '@/components/shared/Panel';
import { defineTarget } from '@/domain/stakeOut/targets';
import { useMap } from '@/hooks/map/useMap';
import { usePlaceOnPress } from '@/hooks/recording/useAiming';
import { useStakeOutState, useStartGuidance } from '@/hooks/stakeOut/useStakeGoal';
import { useAddTarget, useNewTargetName } from '@/hooks/stakeOut/useStakeTargets';
import { useServices } from '@/hooks/useServices';

export function PickTargetPanel({ project }: MapPartProps): ReactElement {
  const { t } = useTranslation();
  const { stakeOut } = useServices();
  const map = useMap();
  const pickedPoint = useStakeOutState((state) => state.pickedPoint);
  const name = useNewTargetName(project.id);
  const adding = useAddTarget(project.id);
  const startGuidance = useStartGuidance(project.id);
  usePlaceOnPress(project.id, (vertex) => stakeOut.setState({ pickedPoint: vertex }));
  useEffect(() => stakeOut.setState({ selection: null, pickedPoint: null }), [stakeOut]);

  function handleConfirm(): void {
    if (pickedPoint) {
      adding.run(defineTarget(name, pickedPoint, project.crsCode), (target) => {
        startGuidance({ type: 'target', targetId: target.id });
        map.startTool('stakeOut');
      });
    }
  }

  return (
    <Panel
      title={t('stakeOut.pick.title')}
      subtitle={t(pickedPoint ? 'stakeOut.pick.moveHint' : 'stakeOut.pick.hint')}
      onClose={map.closeTool}
      footer={
        <Button
          variant="accent"
          icon="flag-outline"
          label={t('stakeOut.pick.confirm')}
          isDisabled={!pickedPoint}
          isBusy={adding.isPending}
          onPress={handleConfirm}
        />
      }
    />
  );
}
