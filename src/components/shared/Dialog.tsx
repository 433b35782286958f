import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors } from '@/theme/colors';
import { radii, shadows, spacing } from '@/theme/metrics';

import { AppText } from './AppText';
import { ModalLayer } from './ModalLayer';
import { Row } from './Row';
import { SafeArea } from './SafeArea';

interface DialogProps {
  title: string;
  message?: string;
  /** Called by Android Back. */
  onDismiss: () => void;
  /** Wide buttons, the confirming one last. */
  actions: ReactNode;
  children?: ReactNode;
}

/** A centred modal question. It is open while it is mounted. */
export function Dialog({
  title,
  message,
  onDismiss,
  actions,
  children,
}: DialogProps): ReactElement {
  return (
    <ModalLayer onDismiss={onDismiss} isBackdropPressable={false}>
      <SafeArea edges={['top', 'bottom']} style={styles.frame}>
        <View style={styles.dialog}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            {message !== undefined && <AppText isMuted>{message}</AppText>}
            {children}
            <Row style={styles.actions}>{actions}</Row>
          </ScrollView>
        </View>
      </SafeArea>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center', margin: spacing.lg },
  dialog: {
    width: '100%',
    maxWidth: 420,
    flexShrink: 1,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  content: { gap: spacing.md, padding: 20 },
  actions: { marginTop: spacing.sm },
});
