import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/theme/colors';
import { radii, shadows, spacing } from '@/theme/metrics';

import { AppText } from './AppText';
import { ModalLayer } from './ModalLayer';
import { Notice } from './Notice';
import { PanelContent } from './PanelContent';
import { Row } from './Row';
import { SafeArea } from './SafeArea';

interface DialogProps {
  title: string;
  message?: string;
  /** A refusal that concerns no single field. It stays in view above the buttons. */
  error?: string;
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
  error,
  onDismiss,
  actions,
  children,
}: DialogProps): ReactElement {
  const footer = (
    <>
      {error !== undefined && <Notice intent="danger" message={error} />}
      <Row style={styles.actions}>{actions}</Row>
    </>
  );
  return (
    <ModalLayer onDismiss={onDismiss} isBackdropPressable={false}>
      <SafeArea edges={['top', 'bottom']} style={styles.frame}>
        <View style={styles.dialog}>
          <PanelContent footer={footer}>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            {message !== undefined && <AppText isMuted>{message}</AppText>}
            {children}
          </PanelContent>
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
    paddingTop: 20,
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.sm,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  actions: { marginTop: spacing.xs },
});
