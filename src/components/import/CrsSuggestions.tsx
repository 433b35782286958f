import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceChips } from '@/components/shared/ChoiceChips';
import { FieldFrame } from '@/components/shared/FieldFrame';
import { getCrs } from '@/domain/geodesy/crs';

interface CrsSuggestionsProps {
  suggestedCrsCodes: string[];
  crsCode: string | null;
  onChange: (crsCode: string) => void;
}

/** The coordinate systems that fit a file's coordinates. It is empty without any. */
export function CrsSuggestions({
  suggestedCrsCodes,
  crsCode,
  onChange,
}: CrsSuggestionsProps): ReactElement | null {
  const { t } = useTranslation();
  if (suggestedCrsCodes.length === 0) {
    return null;
  }

  return (
    <FieldFrame label={t('import.crs.suggestions')}>
      <ChoiceChips
        choices={suggestedCrsCodes.map((value) => ({ value, label: getCrs(value).shortName }))}
        selectedValue={crsCode}
        onSelect={onChange}
      />
    </FieldFrame>
  );
}
