import sumBy from 'lodash/sumBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeList } from '@/components/files/NoticeList';
import { Badge } from '@/components/shared/Badge';
import { Card } from '@/components/shared/Card';
import { Row } from '@/components/shared/Row';
import { ScrollBody } from '@/components/shared/ScrollBody';
import { Section } from '@/components/shared/Section';
import type { CsvColumnMapping } from '@/formats/csv/types';
import type { Placement } from '@/services/import/checkPlacement';
import type { ImportChoices, ImportPreview } from '@/services/import/types';

import { ColumnMappingSection } from './ColumnMappingSection';
import { FirstRowsSection } from './FirstRowsSection';
import { PlacementFields } from './PlacementFields';
import { ShapePreview } from './ShapePreview';
import { UnitField } from './UnitField';

interface PreviewSectionsProps {
  preview: ImportPreview;
  placement: Placement | null;
  choices: ImportChoices;
  onChange: (changes: Partial<ImportChoices>) => void;
}

export function PreviewSections({
  preview,
  placement,
  choices,
  onChange,
}: PreviewSectionsProps): ReactElement {
  const { t } = useTranslation();
  const { layers, csvLayout, warnings } = preview;
  const featureCount = sumBy(layers, (layer) => layer.featureCount);
  const mapping = choices.readOptions.csvMapping ?? csvLayout?.mapping ?? {};

  function handleMappingChange(csvMapping: CsvColumnMapping): void {
    // Other coordinate columns may be in another CRS.
    const crsCode = csvMapping.x === mapping.x ? choices.crsCode : null;
    onChange({ readOptions: { csvMapping }, crsCode });
  }

  return (
    <ScrollBody>
      {placement && (
        <Card>
          <ShapePreview layers={layers} crsCode={placement.crsCode} swapsAxes={choices.swapsAxes} />
          <Row>
            <Badge label={t('common.featureCount', { count: featureCount })} />
            {layers.length > 1 && (
              <Badge label={t('import.preview.layerCount', { count: layers.length })} />
            )}
            {warnings.length > 0 && (
              <Badge
                intent="warning"
                icon="alert-outline"
                label={t('import.preview.warningCount', { count: warnings.length })}
              />
            )}
          </Row>
        </Card>
      )}
      {placement && (
        <PlacementFields placement={placement} swapsAxes={choices.swapsAxes} onChange={onChange} />
      )}
      <UnitField
        preview={preview}
        metresPerUnit={choices.metresPerUnit}
        onChange={(metresPerUnit) => onChange({ metresPerUnit })}
      />
      {csvLayout ? (
        <ColumnMappingSection layout={{ ...csvLayout, mapping }} onChange={handleMappingChange} />
      ) : (
        <FirstRowsSection layers={layers} />
      )}
      {warnings.length > 0 && (
        <Section title={t('import.preview.warnings')}>
          <NoticeList notices={warnings} />
        </Section>
      )}
    </ScrollBody>
  );
}
