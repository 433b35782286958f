import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PaletteContext } from '@/contexts/PaletteContext';
import { brandPalette } from '@/theme/colors';

import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';
import { SafeArea } from './SafeArea';

interface FailurePageProps {
  icon: IconName;
  title: string;
  message: string;
  children: ReactNode;
}

/** A navy page for a failure that leaves the app without navigation. */
export function FailurePage(props: FailurePageProps): ReactElement {
  return (
    <PaletteContext value={brandPalette}>
      <SafeArea edges={['top', 'right', 'bottom', 'left']} style={styles.page}>
        <EmptyState intent="warning" {...props} />
      </SafeArea>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: brandPalette.background },
});
