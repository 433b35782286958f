import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DEVICE_ICONS } from '@/components/devices/deviceIcons';
import { Notice } from '@/components/shared/Notice';
import { useConnectedRangefinder, useOffset } from '@/hooks/offset/useOffset';

/** Says which shot is next, or why the shots fix no point. */
export function OffsetGuidance(): ReactElement {
  const { t } = useTranslation();
  const { offset, result } = useOffset();
  const rangefinder = useConnectedRangefinder();
  if (result?.problem) {
    return <Notice intent="danger" message={t(`offset.problems.${result.problem}`)} />;
  }
  const doubleStep = offset.observations.length === 0 ? 'first' : 'second';
  return (
    <Notice
      intent="info"
      icon={DEVICE_ICONS.rangefinder}
      title={t(`offset.steps.${offset.method === 'single' ? 'single' : doubleStep}`)}
      message={
        rangefinder ? t('offset.shootHint', { name: rangefinder.name }) : t('offset.noRangefinder')
      }
    />
  );
}
