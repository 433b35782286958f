import sumBy from 'lodash/sumBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceChips } from '@/components/shared/ChoiceChips';
import { FieldFrame } from '@/components/shared/FieldFrame';
import { ListCard } from '@/components/shared/ListCard';
import { ListRow } from '@/components/shared/ListRow';
import { Section } from '@/components/shared/Section';
import { FORMAT_WRITERS } from '@/formats/registry';
import type { ExportCandidate } from '@/services/export/listExportCandidates';
import type { ExportSettings } from '@/services/export/types';

interface ContentSectionProps {
  selectedCandidates: ExportCandidate[];
  settings: ExportSettings;
  onChange: (changes: Partial<ExportSettings>) => void;
}

export function ContentSection({
  selectedCandidates,
  settings,
  onChange,
}: ContentSectionProps): ReactElement {
  const { t } = useTranslation();
  const mediaCount = sumBy(selectedCandidates, (candidate) => candidate.mediaCount);
  const canMergeLayers =
    FORMAT_WRITERS[settings.formatId].canMergeLayers && selectedCandidates.length > 1;
  return (
    <>
      <Section title={t('export.options.title')}>
        <ListCard>
          <ListRow
            icon="image-multiple-outline"
            title={t('export.options.media')}
            subtitle={
              mediaCount > 0
                ? t('export.options.mediaCount', { count: mediaCount })
                : t('export.options.noMedia')
            }
            control="switch"
            isChecked={settings.includesMedia && mediaCount > 0}
            isDisabled={mediaCount === 0}
            onPress={() => onChange({ includesMedia: !settings.includesMedia })}
          />
          <ListRow
            icon="table"
            title={t('export.options.vertexTable')}
            subtitle={t('export.options.vertexTableHint')}
            control="switch"
            isChecked={settings.includesVertexTable}
            onPress={() => onChange({ includesVertexTable: !settings.includesVertexTable })}
          />
          {canMergeLayers && (
            <ListRow
              icon="file-multiple-outline"
              title={t('export.options.filePerLayer')}
              subtitle={t('export.options.filePerLayerHint')}
              control="switch"
              isChecked={!settings.mergesLayers}
              onPress={() => onChange({ mergesLayers: !settings.mergesLayers })}
            />
          )}
        </ListCard>
      </Section>
      {selectedCandidates.some((candidate) => candidate.hasDepths) && (
        <FieldFrame label={t('export.zLevel.title')} hint={t('export.zLevel.hint')}>
          <ChoiceChips
            choices={[
              { value: 'ground', label: t('export.zLevel.ground') },
              { value: 'network', label: t('export.zLevel.network') },
            ]}
            selectedValue={settings.zLevel}
            onSelect={(zLevel) => onChange({ zLevel })}
          />
        </FieldFrame>
      )}
    </>
  );
}
