import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionTile } from '@/components/shared/OptionTile';
import { Row } from '@/components/shared/Row';
import { Sheet } from '@/components/shared/Sheet';
import { DEVICE_KINDS, type DeviceKind } from '@/domain/devices/types';

import { DEVICE_ICONS } from './deviceIcons';

interface DeviceKindSheetProps {
  onSelect: (kind: DeviceKind) => void;
  onClose: () => void;
}

export function DeviceKindSheet({ onSelect, onClose }: DeviceKindSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('devices.add.chooseKind')} onClose={onClose}>
      <Row>
        {DEVICE_KINDS.map((kind) => (
          <OptionTile
            key={kind}
            icon={DEVICE_ICONS[kind]}
            title={t(`devices.kinds.${kind}.name`)}
            description={t(`devices.kinds.${kind}.examples`)}
            onPress={() => onSelect(kind)}
          />
        ))}
      </Row>
    </Sheet>
  );
}
