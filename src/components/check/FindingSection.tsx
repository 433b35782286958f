import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Divider } from '@/components/shared/Divider';
import { FullScreenLayer } from '@/components/shared/FullScreenLayer';
import { ListCard } from '@/components/shared/ListCard';
import { ListRow } from '@/components/shared/ListRow';
import { Section } from '@/components/shared/Section';
import type { FeatureFinding, FindingGroup } from '@/domain/check/types';
import { useFormatters } from '@/hooks/useFormatters';

import { FindingRow } from './FindingRow';

interface FindingSectionProps {
  group: FindingGroup;
  onSelect: (finding: FeatureFinding) => void;
}

const PREVIEW_ROW_COUNT = 4;

export function FindingSection({
  group: { kind, totalCount, findings },
  onSelect,
}: FindingSectionProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const [isListOpen, setIsListOpen] = useState(false);
  const title = `${t(`check.kind.${kind}.title`)} · ${formatNumber(totalCount)}`;

  return (
    <Section title={title}>
      <ListCard>
        {findings.slice(0, PREVIEW_ROW_COUNT).map((finding, findingIndex) => (
          <FindingRow key={findingIndex} finding={finding} onSelect={onSelect} />
        ))}
        {totalCount > PREVIEW_ROW_COUNT && (
          <ListRow
            icon="format-list-bulleted"
            title={t('check.showList')}
            control="chevron"
            onPress={() => setIsListOpen(true)}
          />
        )}
      </ListCard>
      {isListOpen && (
        <FullScreenLayer
          title={title}
          subtitle={
            totalCount > findings.length
              ? t('check.listedCount', { count: findings.length })
              : undefined
          }
          background="light"
          onClose={() => setIsListOpen(false)}
        >
          <FlashList
            data={findings}
            ItemSeparatorComponent={Divider}
            renderItem={({ item }) => <FindingRow finding={item} onSelect={onSelect} />}
          />
        </FullScreenLayer>
      )}
    </Section>
  );
}
