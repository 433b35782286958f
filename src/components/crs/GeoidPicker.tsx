import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { Notice } from '@/components/shared/Notice';
import { type PickerChoice, PickerSheet } from '@/components/shared/PickerSheet';
import { SelectField } from '@/components/shared/SelectField';
import { BUNDLED_GEOIDS } from '@/domain/geodesy/geoidCatalogue';
import { computeUndulationM } from '@/domain/geodesy/heights';
import type { Coordinate } from '@/domain/geometry/types';
import {
  useGeoidQuery,
  useImportedGeoidIdsQuery,
  useImportGeoid,
} from '@/hooks/geodesy/useGeodesy';

interface GeoidPickerProps {
  geoidId: string | null;
  /** The current WGS84 position, which the grid should cover. */
  position: Coordinate | null;
  onChange: (geoidId: string | null) => void;
}

export function GeoidPicker({ geoidId, position, onChange }: GeoidPickerProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const importGeoid = useImportGeoid();
  const importedIdsQuery = useImportedGeoidIdsQuery();
  const geoidQuery = useGeoidQuery(geoidId);
  const geoid = geoidQuery.data;
  const choices: PickerChoice<string | null>[] = [
    { value: null, label: t('geodesy.geoid.none'), description: t('geodesy.geoid.ellipsoidal') },
    ...(importedIdsQuery.data ?? []).map((id) => ({
      value: id,
      label: id,
      description: t('geodesy.geoid.imported'),
    })),
    ...BUNDLED_GEOIDS.map(({ id, verticalDatum }) => ({
      value: id,
      label: id,
      description: t('geodesy.geoid.bundled', {
        territory: t(`geodesy.territories.${id}`),
        verticalDatum,
      }),
    })),
  ];

  function handleSelect(selectedGeoidId: string | null): void {
    setIsOpen(false);
    onChange(selectedGeoidId);
  }

  function handleImported(importedGeoidId: string | null): void {
    if (importedGeoidId !== null) {
      void importedIdsQuery.refetch();
      void geoidQuery.refetch();
      handleSelect(importedGeoidId);
    }
  }

  return (
    <>
      <SelectField
        label={t('geodesy.geoid.title')}
        valueText={geoidId ?? t('geodesy.geoid.none')}
        hint={choices.find(({ value }) => value === geoidId)?.description}
        onPress={() => setIsOpen(true)}
      />
      {geoidId !== null && geoid === null && (
        <Notice intent="warning" message={t('geodesy.errors.geoidMissing', { geoidId })} />
      )}
      {geoid && position && computeUndulationM(geoid, position) === null && (
        <Notice intent="warning" message={t('geodesy.geoid.outside', { geoidId })} />
      )}
      {isOpen && (
        <PickerSheet
          title={t('geodesy.geoid.title')}
          choices={choices}
          selectedValues={[geoidId]}
          footer={
            <Button
              variant="outline"
              icon="tray-arrow-down"
              label={t('geodesy.geoid.import')}
              isBusy={importGeoid.isPending}
              onPress={() => importGeoid.run(undefined, handleImported)}
            />
          }
          onSelect={handleSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
