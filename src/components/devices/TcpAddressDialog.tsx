import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { Dialog } from '@/components/shared/Dialog';
import {
  formatTcpAddress,
  readTypedAddress,
  type TypedTcpAddress,
} from '@/domain/devices/endpoints';
import type { DeviceEndpoint } from '@/domain/devices/types';

import { TcpAddressFields } from './TcpAddressFields';

interface TcpAddressDialogProps {
  onSubmit: (endpoint: DeviceEndpoint) => void;
  onCancel: () => void;
}

export function TcpAddressDialog({ onSubmit, onCancel }: TcpAddressDialogProps): ReactElement {
  const { t } = useTranslation();
  const [typedAddress, setTypedAddress] = useState<TypedTcpAddress>({ host: '', port: '' });
  const [wasSubmitted, setWasSubmitted] = useState(false);

  function handleConnect(): void {
    setWasSubmitted(true);
    const address = readTypedAddress(typedAddress);
    if (address) {
      onSubmit({ name: address.host, transport: 'tcp', address: formatTcpAddress(address) });
    }
  }

  return (
    <Dialog
      title={t('devices.transports.tcp')}
      onDismiss={onCancel}
      actions={
        <>
          <Button variant="outline" isWide label={t('common.cancel')} onPress={onCancel} />
          <Button isWide label={t('devices.connect')} onPress={handleConnect} />
        </>
      }
    >
      <TcpAddressFields
        address={typedAddress}
        showsErrors={wasSubmitted}
        onChange={setTypedAddress}
      />
    </Dialog>
  );
}
