import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { Notice } from '@/components/shared/Notice';
import { Section } from '@/components/shared/Section';
import { useShareDeviceLog } from '@/hooks/devices/useDevices';
import { useLogLines } from '@/hooks/devices/useLogLines';

import { RawLines } from './RawLines';

const DISPLAYED_LINE_COUNT = 8;

interface DeviceLogSectionProps {
  deviceId: string;
}

export function DeviceLogSection({ deviceId }: DeviceLogSectionProps): ReactElement {
  const { t } = useTranslation();
  const lines = useLogLines(deviceId).slice(-DISPLAYED_LINE_COUNT);
  const logSharing = useShareDeviceLog();
  return (
    <Section title={t('devices.log.title')}>
      {lines.length === 0 ? (
        <Notice intent="neutral" message={t('devices.log.empty')} />
      ) : (
        <>
          <RawLines lines={lines} />
          <Button
            variant="outline"
            icon="export-variant"
            label={t('devices.log.share')}
            isBusy={logSharing.isPending}
            onPress={() => logSharing.run(deviceId)}
          />
        </>
      )}
    </Section>
  );
}
