import { FlashList } from '@shopify/flash-list';
import { Fragment, type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { matchesSearchText } from '@/domain/text/searchText';

import type { Choice } from './ChoiceChips';
import { Divider } from './Divider';
import { ListCard } from './ListCard';
import { ListRow } from './ListRow';
import { NoResults } from './NoResults';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';

export interface PickerChoice<Value> extends Choice<Value> {
  description?: string;
  leading?: ReactNode;
}

interface PickerSheetProps<Value> {
  title: string;
  choices: readonly PickerChoice<Value>[];
  selectedValues: readonly Value[];
  /** `checkbox` suits a multiple choice. */
  control?: 'radio' | 'checkbox';
  footer?: ReactNode;
  /** The caller closes the sheet. */
  onSelect: (value: Value) => void;
  onClose: () => void;
}

const MAX_CHOICE_COUNT_WITHOUT_SEARCH = 9;

/** A list of choices. A long list is searchable and virtualized. */
export function PickerSheet<Value>({
  title,
  choices,
  selectedValues,
  control = 'radio',
  footer,
  onSelect,
  onClose,
}: PickerSheetProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');

  function renderChoice({ value, label, description, leading }: PickerChoice<Value>): ReactElement {
    return (
      <ListRow
        title={label}
        subtitle={description}
        leading={leading}
        control={control}
        isChecked={selectedValues.includes(value)}
        onPress={() => onSelect(value)}
      />
    );
  }

  if (choices.length <= MAX_CHOICE_COUNT_WITHOUT_SEARCH) {
    return (
      <Sheet title={title} footer={footer} onClose={onClose}>
        <ListCard>
          {choices.map((choice, index) => (
            <Fragment key={index}>{renderChoice(choice)}</Fragment>
          ))}
        </ListCard>
      </Sheet>
    );
  }

  const matchingChoices = choices.filter(({ label, description = '' }) =>
    matchesSearchText(`${label} ${description}`, searchText),
  );
  return (
    <Sheet title={title} hasList footer={footer} onClose={onClose}>
      <SearchField label={t('common.search')} value={searchText} onChangeText={setSearchText} />
      {matchingChoices.length === 0 ? (
        <NoResults />
      ) : (
        <FlashList
          data={matchingChoices}
          renderItem={({ item }) => renderChoice(item)}
          ItemSeparatorComponent={Divider}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
        />
      )}
    </Sheet>
  );
}
