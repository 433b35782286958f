import omit from 'lodash/omit';
import { type ReactNode, useContext, useId, useLayoutEffect } from 'react';

import { OverlayContext } from '@/contexts/OverlayContext';

interface PortalProps {
  children: ReactNode;
}

/**
 * Renders `children` in the nearest `OverlayHost`. It updates in a layout effect, and not in a
 * passive one as portal libraries do, so that a text input has its value before the next key.
 */
export function Portal({ children }: PortalProps): null {
  const overlayId = useId();
  const store = useContext(OverlayContext);
  if (!store) {
    throw new Error('Portal requires an OverlayHost ancestor');
  }

  useLayoutEffect(() => store.setState({ [overlayId]: children }), [store, overlayId, children]);
  useLayoutEffect(() => {
    return () => store.setState(omit(store.getState(), overlayId), true);
  }, [store, overlayId]);

  return null;
}
