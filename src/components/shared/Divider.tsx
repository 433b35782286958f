import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePalette } from '@/hooks/usePalette';

/** A horizontal rule in a column, and a vertical one in a row. */
export function Divider(): ReactElement {
  return <View style={{ minWidth: 1, minHeight: 1, backgroundColor: usePalette().border }} />;
}
