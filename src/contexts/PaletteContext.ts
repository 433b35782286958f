import { createContext } from 'react';

import { lightPalette, type Palette } from '@/theme/colors';

export const PaletteContext = createContext<Palette>(lightPalette);
