import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/shared/ListCard';
import { ListRow } from '@/components/shared/ListRow';
import { NameDialog } from '@/components/shared/NameDialog';
import type { Device } from '@/domain/devices/types';
import { useForgetDevice, useUpdateDevice } from '@/hooks/devices/useDevices';
import { usePositionState } from '@/hooks/position/usePosition';
import { useNotifications } from '@/hooks/useNotifications';

interface DeviceActionsProps {
  device: Device;
}

export function DeviceActions({ device }: DeviceActionsProps): ReactElement {
  const { t } = useTranslation();
  const { requestConfirmation } = useNotifications();
  const deviceUpdate = useUpdateDevice(device.id);
  const deviceRemoval = useForgetDevice();
  const isSource = usePositionState((state) => state.source.id === device.id);
  const [isRenaming, setIsRenaming] = useState(false);

  async function handleForget(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('devices.forget.title', { name: device.name }),
      message: t(isSource ? 'devices.forget.sourceMessage' : 'devices.forget.message'),
      confirmLabel: t('devices.forget.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deviceRemoval.run(device.id);
    }
  }

  return (
    <>
      <ListCard>
        <ListRow
          icon="pencil-outline"
          title={t('common.rename')}
          onPress={() => setIsRenaming(true)}
        />
        <ListRow
          icon="link-off"
          title={t('devices.forget.action')}
          isDestructive
          onPress={handleForget}
        />
      </ListCard>
      {isRenaming && (
        <NameDialog
          title={t('common.rename')}
          initialName={device.name}
          isBusy={deviceUpdate.isPending}
          onSubmit={(name) => deviceUpdate.run({ name }, () => setIsRenaming(false))}
          onCancel={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}
