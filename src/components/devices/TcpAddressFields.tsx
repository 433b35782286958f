import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TextField } from '@/components/shared/TextField';
import { isValidHost, isValidPort, type TypedTcpAddress } from '@/domain/devices/endpoints';
import { spacing } from '@/theme/metrics';

interface TcpAddressFieldsProps {
  address: TypedTcpAddress;
  showsErrors: boolean;
  onChange: (address: TypedTcpAddress) => void;
}

export function TcpAddressFields({
  address: { host, port },
  showsErrors,
  onChange,
}: TcpAddressFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.fields}>
      <TextField
        label={t('devices.address.host')}
        value={host}
        error={showsErrors && !isValidHost(host) ? t('devices.address.invalidHost') : undefined}
        onChangeText={(text) => onChange({ host: text, port })}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        style={styles.host}
      />
      <TextField
        label={t('devices.address.port')}
        value={port}
        error={showsErrors && !isValidPort(port) ? t('devices.address.invalidPort') : undefined}
        onChangeText={(text) => onChange({ host, port: text })}
        inputMode="numeric"
        style={styles.port}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: spacing.sm },
  host: { flex: 1 },
  port: { width: 92 },
});
