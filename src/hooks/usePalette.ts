import { useContext } from 'react';

import { PaletteContext } from '@/contexts/PaletteContext';
import type { Palette } from '@/theme/colors';

export function usePalette(): Palette {
  return useContext(PaletteContext);
}
