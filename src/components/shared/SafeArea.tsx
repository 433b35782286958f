import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { type Edge, useSafeAreaInsets } from 'react-native-safe-area-context';

interface SafeAreaProps extends ViewProps {
  edges: Edge[];
}

/**
 * Pads the given edges by the safe area insets. React Navigation advises the hook over the native
 * `SafeAreaView`, which jumps during a transition.
 */
export function SafeArea({ edges, style, ...viewProps }: SafeAreaProps): ReactElement {
  const insets = useSafeAreaInsets();
  const getPadding = (edge: Edge): number => (edges.includes(edge) ? insets[edge] : 0);
  const padding = {
    paddingTop: getPadding('top'),
    paddingRight: getPadding('right'),
    paddingBottom: getPadding('bottom'),
    paddingLeft: getPadding('left'),
  };
  return <View {...viewProps} style={[padding, style]} />;
}
