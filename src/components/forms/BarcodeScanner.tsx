import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/shared/Button';
import { EmptyState } from '@/components/shared/EmptyState';
import { FullScreenLayer } from '@/components/shared/FullScreenLayer';
import { Row } from '@/components/shared/Row';
import { useFormViews } from '@/hooks/forms/useFormViews';
import { useServices } from '@/hooks/useServices';
import { colors } from '@/theme/colors';
import { radii } from '@/theme/metrics';

interface BarcodeScannerProps {
  title: string;
  onScan: (text: string) => void;
  onClose: () => void;
}

export function BarcodeScanner({ title, onScan, onClose }: BarcodeScannerProps): ReactElement {
  const { t } = useTranslation();
  const { feedback } = useServices().platform;
  const { BarcodeCamera } = useFormViews();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const hasScannedRef = useRef(false);

  function handleScan(text: string): void {
    if (!hasScannedRef.current) {
      hasScannedRef.current = true;
      feedback.playHaptic('success');
      onScan(text);
    }
  }

  return (
    <FullScreenLayer
      isFullWidth
      title={title}
      subtitle={t('forms.scanner.hint')}
      onClose={onClose}
      footer={
        <Row>
          <Button
            variant="outline"
            isWide
            icon="keyboard-outline"
            label={t('forms.scanner.type')}
            onPress={onClose}
          />
          {!hasFailed && (
            <Button
              variant={isTorchOn ? 'accent' : 'outline'}
              isWide
              icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
              label={isTorchOn ? t('forms.scanner.torchOff') : t('forms.scanner.torchOn')}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          )}
        </Row>
      }
    >
      {hasFailed ? (
        <EmptyState
          icon="camera-off-outline"
          intent="warning"
          title={t('forms.scanner.failedTitle')}
          message={t('forms.scanner.failedMessage')}
        />
      ) : (
        <View style={styles.viewfinder}>
          <BarcodeCamera
            isTorchOn={isTorchOn}
            onScan={handleScan}
            onError={() => setHasFailed(true)}
          />
          <View style={styles.target} />
        </View>
      )}
    </FullScreenLayer>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  target: {
    width: 264,
    height: 200,
    maxHeight: '80%',
    borderWidth: 3,
    borderColor: colors.highlight,
    borderRadius: radii.sheet,
    pointerEvents: 'none',
  },
});
