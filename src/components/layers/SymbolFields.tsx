import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceChips } from '@/components/shared/ChoiceChips';
import { FieldFrame } from '@/components/shared/FieldFrame';
import { getSymbology } from '@/domain/symbology/symbology';
import { LINE_DASHES } from '@/domain/symbology/types';
import { useEditLayer } from '@/hooks/layers/useLayerMutations';

import { ColorField } from './ColorField';
import { PointSymbolField } from './PointSymbolField';
import { SymbolPreview } from './SymbolPreview';
import type { LayerProps } from './types';

const LINE_WIDTHS = [
  { name: 'thin', widthPt: 1.5 },
  { name: 'medium', widthPt: 3.5 },
  { name: 'thick', widthPt: 5.5 },
] as const;

export function SymbolFields({ layer }: LayerProps): ReactElement {
  const { t } = useTranslation();
  const edit = useEditLayer(layer.id);
  const symbology = getSymbology(layer);

  return (
    <>
      <SymbolPreview layer={layer} />
      <ColorField
        value={layer.color}
        hint={layer.kind === 'imported' ? t('layers.style.cadColorHint') : undefined}
        onChange={(color) => edit.run({ color })}
      />
      {(layer.geometryType ?? 'point') === 'point' && (
        <PointSymbolField
          layer={layer}
          onChange={(pointSymbol) => edit.run({ symbology: { pointSymbol } })}
        />
      )}
      {layer.geometryType !== 'point' && (
        <>
          <FieldFrame label={t('layers.style.lineWidth')}>
            <ChoiceChips<number>
              choices={LINE_WIDTHS.map(({ name, widthPt }) => ({
                value: widthPt,
                label: t(`layers.lineWidth.${name}`),
              }))}
              selectedValue={symbology.lineWidthPt}
              onSelect={(lineWidthPt) => edit.run({ symbology: { lineWidthPt } })}
            />
          </FieldFrame>
          <FieldFrame label={t('layers.style.lineDash')}>
            <ChoiceChips
              choices={LINE_DASHES.map((value) => ({
                value,
                label: t(`layers.lineDash.${value}`),
              }))}
              selectedValue={symbology.lineDash}
              onSelect={(lineDash) => edit.run({ symbology: { lineDash } })}
            />
          </FieldFrame>
        </>
      )}
    </>
  );
}
