import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { Row } from '@/components/shared/Row';
import { countMissingSamples } from '@/domain/averaging/average';
import { useAverage } from '@/hooks/averaging/useAverage';
import { useServices } from '@/hooks/useServices';

interface AverageActionsProps {
  onAccept: () => void;
  /** Buttons between Stop and Accept. */
  children?: ReactNode;
}

export function AverageActions({ onAccept, children }: AverageActionsProps): ReactElement | null {
  const { t } = useTranslation();
  const { averaging } = useServices();
  const average = useAverage();
  if (!average) {
    return null;
  }
  return (
    <Row>
      {average.isRunning ? (
        <Button
          variant="outline"
          icon="stop"
          label={t('recording.average.stop')}
          onPress={averaging.stopAverage}
        />
      ) : (
        <Button
          variant="outline"
          icon="play"
          label={t('common.continue')}
          onPress={averaging.continueAverage}
        />
      )}
      {children}
      <Button
        variant="accent"
        icon="check"
        isWide
        label={t('recording.average.accept')}
        isDisabled={countMissingSamples(average) > 0}
        onPress={onAccept}
      />
    </Row>
  );
}
