import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { colors } from '@/theme/colors';
import { radii } from '@/theme/metrics';
import { monospaceFontFamily } from '@/theme/monospace';
import { textVariants } from '@/theme/typography';

interface RawLinesProps {
  lines: string[];
}

/** What an instrument sent. A long line is cut, so that the layout does not move. */
export function RawLines({ lines }: RawLinesProps): ReactElement {
  return (
    <View style={styles.box}>
      {lines.map((line, index) => (
        <AppText
          key={index}
          variant="caption"
          color={colors.actionOnBrand}
          numberOfLines={1}
          style={styles.line}
        >
          {line}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { padding: 10, borderRadius: radii.control, backgroundColor: colors.brandDeep },
  line: { fontFamily: monospaceFontFamily, fontSize: textVariants.iconLabel.fontSize },
});
