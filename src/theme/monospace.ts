import { Platform } from 'react-native';

export const monospaceFontFamily = Platform.OS === 'ios' ? 'Menlo' : 'monospace';
