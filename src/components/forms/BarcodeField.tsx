import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CameraAccessNotice } from '@/components/media/CameraAccessNotice';
import { IconButton } from '@/components/shared/IconButton';
import { TextField, type TextFieldProps } from '@/components/shared/TextField';
import { useCameraAccess } from '@/hooks/media/useCameraAccess';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

import { BarcodeScanner } from './BarcodeScanner';

type BarcodeFieldProps = TextFieldProps & { onChangeText: (text: string) => void };

export function BarcodeField(textProps: BarcodeFieldProps): ReactElement {
  const { t } = useTranslation();
  const cameraAccess = useCameraAccess();
  const [isScanning, setIsScanning] = useState(false);

  function handleScan(text: string): void {
    setIsScanning(false);
    textProps.onChangeText(text);
  }

  return (
    <View style={styles.field}>
      <TextField
        {...textProps}
        autoCapitalize="characters"
        autoCorrect={false}
        trailing={
          <IconButton
            icon="barcode-scan"
            color={colors.action}
            label={t('forms.scanner.open', { label: textProps.label })}
            onPress={() => cameraAccess.runWithAccess(() => setIsScanning(true))}
          />
        }
      />
      <CameraAccessNotice access={cameraAccess} />
      {isScanning && (
        <BarcodeScanner
          title={textProps.label}
          onScan={handleScan}
          onClose={() => setIsScanning(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
