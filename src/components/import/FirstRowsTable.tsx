import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Divider } from '@/components/shared/Divider';
import { ListCard } from '@/components/shared/ListCard';
import { UNKNOWN_VALUE } from '@/i18n/formatters';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

interface FirstRowsTableProps {
  columnNames: string[];
  rows: string[][];
}

const MAX_COLUMN_COUNT = 40;
const MAX_CELL_LENGTH = 60;

/** A table that scrolls sideways. Every cell has one line, so that the rows stay aligned. */
export function FirstRowsTable({ columnNames, rows }: FirstRowsTableProps): ReactElement {
  return (
    <ListCard>
      <ScrollView horizontal contentContainerStyle={styles.grow}>
        {columnNames.slice(0, MAX_COLUMN_COUNT).map((columnName, columnIndex) => (
          <View key={columnName} style={styles.grow}>
            <View style={styles.header}>
              <AppText variant="captionStrong" numberOfLines={1} style={styles.cell}>
                {columnName}
              </AppText>
            </View>
            {rows.map((cells, rowIndex) => (
              <View key={rowIndex}>
                <Divider />
                <AppText variant="caption" numberOfLines={1} style={styles.cell}>
                  {cells[columnIndex]?.trim().slice(0, MAX_CELL_LENGTH) || UNKNOWN_VALUE}
                </AppText>
              </View>
            ))}
          </View>
        ))}
      </ScrollView>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  header: { backgroundColor: colors.surfaceMuted },
  cell: { maxWidth: 220, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
