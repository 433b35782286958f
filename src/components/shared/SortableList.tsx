import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Sortable, { type SortableGridProps } from 'react-native-sortables';

import { usePalette } from '@/hooks/usePalette';
import { radii, sizes, spacing } from '@/theme/metrics';

import { Icon } from './Icon';

interface SortableListProps<Item> {
  items: Item[];
  getKey: (item: Item) => string;
  /** Names the item for screen readers. */
  getName: (item: Item) => string;
  /** Usually a `ListRow`. */
  renderItem: (item: Item) => ReactNode;
  onReorder: (items: Item[]) => void;
  /** A `useAnimatedRef` of the surrounding `ScrollBody`, which then scrolls during a drag. */
  scrollableRef?: SortableGridProps<Item>['scrollableRef'];
}

/** A card of rows that the user reorders by dragging their handles. */
export function SortableList<Item>({
  items,
  getKey,
  getName,
  renderItem,
  onReorder,
  scrollableRef,
}: SortableListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();

  function moveItem(item: Item, targetIndex: number): void {
    const reorderedItems = items.filter((otherItem) => getKey(otherItem) !== getKey(item));
    reorderedItems.splice(Math.max(0, targetIndex), 0, item);
    onReorder(reorderedItems);
  }

  return (
    <View style={[styles.card, { backgroundColor: palette.border, borderColor: palette.border }]}>
      <Sortable.Grid
        data={items}
        keyExtractor={getKey}
        columns={1}
        rowGap={1}
        customHandle
        dragActivationDelay={0}
        dragActivationFailOffset={sizes.target}
        activeItemScale={1}
        overDrag="none"
        itemEntering={null}
        itemExiting={null}
        scrollableRef={scrollableRef}
        onDragEnd={({ data }) => onReorder(data)}
        renderItem={({ item, index }) => (
          <View style={[styles.row, { backgroundColor: palette.card }]}>
            <Sortable.Handle>
              <View
                accessible
                aria-label={t('common.reorder.label', { name: getName(item) })}
                accessibilityActions={[
                  { name: 'moveUp', label: t('common.reorder.moveUp') },
                  { name: 'moveDown', label: t('common.reorder.moveDown') },
                ]}
                onAccessibilityAction={({ nativeEvent }) =>
                  moveItem(item, nativeEvent.actionName === 'moveUp' ? index - 1 : index + 1)
                }
                style={styles.handle}
              >
                <Icon name="drag-vertical" color={palette.textMuted} />
              </View>
            </Sortable.Handle>
            <View style={styles.content}>{renderItem(item)}</View>
          </View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, borderWidth: 1, overflow: 'hidden' },
  row: { flexDirection: 'row', alignItems: 'center' },
  handle: { width: sizes.target, height: 58, alignItems: 'center', justifyContent: 'center' },
  content: { flex: 1, marginLeft: -spacing.sm },
});
