import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CrsPicker } from '@/components/crs/CrsPicker';
import { ListCard } from '@/components/shared/ListCard';
import { ListRow } from '@/components/shared/ListRow';
import { Notice } from '@/components/shared/Notice';
import { getCrs } from '@/domain/geodesy/crs';
import { describeError } from '@/i18n/describeError';
import type { Placement } from '@/services/import/checkPlacement';
import type { ImportChoices } from '@/services/import/types';
import { spacing } from '@/theme/metrics';

import { CrsSuggestions } from './CrsSuggestions';

interface PlacementFieldsProps {
  placement: Placement;
  swapsAxes: boolean;
  onChange: (changes: Partial<ImportChoices>) => void;
}

export function PlacementFields({
  placement,
  swapsAxes,
  onChange,
}: PlacementFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { crsCode, isCrsDeclared, declaredCrsError, suggestedCrsCodes, boundsCheck } = placement;

  function handleCrsChange(selectedCrsCode: string): void {
    onChange({ crsCode: selectedCrsCode, overridesDeclaredCrs: isCrsDeclared });
  }

  return (
    <View style={styles.fields}>
      {crsCode === null && (
        <Notice
          intent="warning"
          message={declaredCrsError ? describeError(t, declaredCrsError) : t('import.crs.missing')}
        />
      )}
      <CrsPicker
        label={t('import.crs.label')}
        purpose="import"
        crsCode={crsCode}
        suggestedCrsCodes={suggestedCrsCodes}
        onChange={handleCrsChange}
      />
      {(!isCrsDeclared || boundsCheck === 'outside') && (
        <CrsSuggestions
          suggestedCrsCodes={suggestedCrsCodes}
          crsCode={crsCode}
          onChange={handleCrsChange}
        />
      )}
      {crsCode !== null && boundsCheck !== 'inside' && (
        <Notice
          intent="warning"
          title={t(`import.crs.${boundsCheck}Title`)}
          message={t(`import.crs.${boundsCheck}`, { crsName: getCrs(crsCode).shortName })}
        />
      )}
      {(boundsCheck === 'swapped' || swapsAxes) && (
        <ListCard>
          <ListRow
            icon="swap-horizontal"
            title={t('import.crs.swap')}
            control="switch"
            isChecked={swapsAxes}
            onPress={() => onChange({ swapsAxes: !swapsAxes })}
          />
        </ListCard>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
});
