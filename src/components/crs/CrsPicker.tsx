import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/shared/SelectField';
import { getCrs } from '@/domain/geodesy/crs';
import type { CrsPurpose } from '@/domain/geodesy/customCrs';

import { AddCrsSheet } from './AddCrsSheet';
import { CrsListSheet } from './CrsListSheet';

interface CrsPickerProps {
  label: string;
  crsCode: string | null;
  suggestedCrsCodes: string[];
  purpose: CrsPurpose;
  onChange: (crsCode: string) => void;
}

/** A form field that opens the searchable list of coordinate systems. */
export function CrsPicker({
  label,
  crsCode,
  suggestedCrsCodes,
  purpose,
  onChange,
}: CrsPickerProps): ReactElement {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'list' | 'add' | null>(null);
  const crs = crsCode === null ? null : getCrs(crsCode);

  function handleSelect(selectedCrsCode: string): void {
    setOpenSheet(null);
    onChange(selectedCrsCode);
  }

  return (
    <>
      <SelectField
        label={label}
        valueText={
          crs && (crs.epsgCode === null ? crs.shortName : `${crs.shortName} · ${crs.code}`)
        }
        placeholder={t('crs.choose')}
        onPress={() => setOpenSheet('list')}
      />
      {openSheet === 'list' && (
        <CrsListSheet
          crsCode={crsCode}
          suggestedCrsCodes={suggestedCrsCodes}
          purpose={purpose}
          onSelect={handleSelect}
          onAdd={() => setOpenSheet('add')}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'add' && (
        <AddCrsSheet purpose={purpose} onAdd={handleSelect} onClose={() => setOpenSheet('list')} />
      )}
    </>
  );
}
