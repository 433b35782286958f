import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { OpenSettingsButton } from '@/components/shared/OpenSettingsButton';
import { Row } from '@/components/shared/Row';
import { PHONE_SOURCE_ID, type PositionProblem } from '@/domain/position/types';
import { useRequestLocationAccess, useSelectSource } from '@/hooks/position/usePositionMutations';

interface PositionProblemActionsProps {
  problem: PositionProblem;
  sourceId: string;
}

export function PositionProblemActions({
  problem,
  sourceId,
}: PositionProblemActionsProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const accessRequest = useRequestLocationAccess();
  const sourceSelection = useSelectSource();

  switch (problem) {
    case 'permissionNeeded':
      return <Button label={t('position.allowLocation')} onPress={() => accessRequest.run()} />;
    case 'locationDenied':
    case 'locationApproximate':
      return <OpenSettingsButton />;
    case 'locationServicesOff':
      return (
        <Button variant="outline" label={t('common.retry')} onPress={() => accessRequest.run()} />
      );
    case 'receiverConnecting':
    case 'receiverDisconnected':
    case 'receiverLost':
      return (
        <Row>
          <Button
            variant="outline"
            isWide
            label={t('position.openReceiver')}
            onPress={() => navigation.navigate('Device', { deviceId: sourceId })}
          />
          <Button
            variant="outline"
            isWide
            label={t('position.usePhone')}
            onPress={() => sourceSelection.run(PHONE_SOURCE_ID)}
          />
        </Row>
      );
    case 'noFix':
    case 'stale':
      return null;
  }
}
