import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { IconButton } from '@/components/shared/IconButton';
import { ListCard } from '@/components/shared/ListCard';
import { Sheet } from '@/components/shared/Sheet';
import type { Notice } from '@/formats/notices';
import { usePalette } from '@/hooks/usePalette';
import { describeNotice, describeNoticeItem } from '@/i18n/describeNotice';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

interface NoticeListProps {
  notices: Notice[];
}

const INLINE_ITEM_COUNT = 3;

/** The warnings of an import or the losses of an export. A long list opens in a sheet. */
export function NoticeList({ notices }: NoticeListProps): ReactElement {
  const { t } = useTranslation();
  const { foreground } = usePalette().intents.warning;
  const [openNotice, setOpenNotice] = useState<Notice | null>(null);

  function listItemTexts(notice: Notice): string[] {
    return notice.items.map((item) => describeNoticeItem(t, item));
  }

  return (
    <>
      <ListCard>
        {notices.map((notice) => (
          <View key={notice.code} style={styles.row}>
            <Icon name="alert-outline" size={20} color={foreground} />
            <View style={styles.texts}>
              <AppText variant="label">{describeNotice(t, notice)}</AppText>
              {listItemTexts(notice)
                .slice(0, INLINE_ITEM_COUNT)
                .map((text) => (
                  <AppText key={text} variant="caption" isMuted numberOfLines={1}>
                    {text}
                  </AppText>
                ))}
            </View>
            {notice.items.length > INLINE_ITEM_COUNT && (
              <IconButton
                icon="format-list-bulleted"
                color={colors.action}
                label={t('formats.items.showList')}
                onPress={() => setOpenNotice(notice)}
              />
            )}
          </View>
        ))}
      </ListCard>
      {openNotice && (
        <Sheet title={t('formats.items.title')} onClose={() => setOpenNotice(null)}>
          <AppText variant="bodyStrong">{describeNotice(t, openNotice)}</AppText>
          <AppText isMuted selectable>
            {listItemTexts(openNotice).join('\n')}
          </AppText>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  texts: { flex: 1 },
});
