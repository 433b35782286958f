import compact from 'lodash/compact';
import uniq from 'lodash/uniq';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { Icon } from '@/components/shared/Icon';
import { PickerSheet } from '@/components/shared/PickerSheet';
import { getCrs } from '@/domain/geodesy/crs';
import { IMPORT_CRS_LIST, PROJECT_CRS_LIST } from '@/domain/geodesy/crsCatalogue';
import type { CrsPurpose } from '@/domain/geodesy/customCrs';
import { useCustomCrsCodesQuery } from '@/hooks/geodesy/useGeodesy';
import { colors } from '@/theme/colors';

interface CrsListSheetProps {
  crsCode: string | null;
  suggestedCrsCodes: string[];
  purpose: CrsPurpose;
  onSelect: (crsCode: string) => void;
  onAdd: () => void;
  onClose: () => void;
}

export function CrsListSheet({
  crsCode,
  suggestedCrsCodes,
  purpose,
  onSelect,
  onAdd,
  onClose,
}: CrsListSheetProps): ReactElement {
  const { t } = useTranslation();
  const customCrsCodes = useCustomCrsCodesQuery().data ?? [];
  const bundledCrsCodes = (purpose === 'project' ? PROJECT_CRS_LIST : IMPORT_CRS_LIST).map(
    ({ code }) => code,
  );
  const selectedCrsCodes = compact([crsCode]);
  const choices = uniq([
    ...suggestedCrsCodes,
    ...selectedCrsCodes,
    ...customCrsCodes,
    ...bundledCrsCodes,
  ]).map((code) => {
    const bundledCrs = IMPORT_CRS_LIST.find((crs) => crs.code === code);
    const details = bundledCrs
      ? `${t(`crs.regions.${bundledCrs.region}`)} · ${bundledCrs.datum.name} · ${code}`
      : t('crs.custom');
    const isSuggested = suggestedCrsCodes.includes(code);
    return {
      value: code,
      label: getCrs(code).shortName,
      description: isSuggested ? `${t(`crs.suggested.${purpose}`)}\n${details}` : details,
      leading: isSuggested ? (
        <Icon name="map-marker-check" color={colors.action} />
      ) : (
        <Icon name="web" color={colors.borderStrong} />
      ),
    };
  });

  return (
    <PickerSheet
      title={t('crs.title')}
      choices={choices}
      selectedValues={selectedCrsCodes}
      footer={<Button variant="outline" icon="plus" label={t('crs.add.title')} onPress={onAdd} />}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}
