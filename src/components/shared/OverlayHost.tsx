import { Fragment, type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { createOverlayStore, OverlayContext } from '@/contexts/OverlayContext';

interface OverlayHostProps {
  children: ReactNode;
}

/**
 * Draws the dialogs and sheets of its descendants over them. Their content sees only the contexts
 * above the host. Every route has one, so add another only inside a screen's own providers.
 */
export function OverlayHost({ children }: OverlayHostProps): ReactElement {
  const [store] = useState(createOverlayStore);
  const overlays = Object.entries(useStore(store));
  return (
    <OverlayContext value={store}>
      <View style={styles.fill}>
        <View aria-hidden={overlays.length > 0} collapsable={false} style={styles.fill}>
          {children}
        </View>
        {overlays.map(([overlayId, content]) => (
          <Fragment key={overlayId}>{content}</Fragment>
        ))}
      </View>
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
});
