import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { Dialog } from '@/components/shared/Dialog';
import { NumberField } from '@/components/shared/NumberField';
import { getCrs, isInAreaOfUse } from '@/domain/geodesy/crs';
import { getCrsTransform } from '@/domain/geodesy/transform';
import { createCoordinate } from '@/domain/geometry/coordinates';
import type { Coordinate } from '@/domain/geometry/types';
import { parseTypedNumber } from '@/domain/text/parseTypedNumber';
import { useFormatters } from '@/hooks/useFormatters';

interface CoordinatesDialogProps {
  crsCode: string;
  submitLabel: string;
  /** `typedCoordinate` is the same position in `crsCode`. */
  onSubmit: (wgs84Coordinate: Coordinate, typedCoordinate: Coordinate) => void;
  onClose: () => void;
  /** Set it to false when `onSubmit` can fail, so that the typed values remain. */
  closesOnSubmit?: boolean;
  /** Shown above the coordinates. */
  children?: ReactNode;
}

const AXES = ['x', 'y', 'z'] as const;

type Axis = (typeof AXES)[number];

export function CoordinatesDialog({
  crsCode,
  submitLabel,
  onSubmit,
  onClose,
  closesOnSubmit = true,
  children,
}: CoordinatesDialogProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const [texts, setTexts] = useState<Record<Axis, string>>({ x: '', y: '', z: '' });
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const { isGeographic, shortName } = getCrs(crsCode);
  const labels: Record<Axis, string> = {
    x: isGeographic ? t('recording.coordinates.longitude') : 'X',
    y: isGeographic ? t('recording.coordinates.latitude') : 'Y',
    z: t('recording.coordinates.z'),
  };

  function getError(axis: Axis): string | undefined {
    const parsed = parseTypedNumber(texts[axis], language);
    const isAccepted = parsed.isValid || (axis === 'z' && parsed.problem === 'empty');
    return isAccepted ? undefined : t(`common.number.${parsed.problem}`);
  }

  function getValue(axis: Axis): number | undefined {
    const parsed = parseTypedNumber(texts[axis], language);
    return parsed.isValid ? parsed.value : undefined;
  }

  const hasError = AXES.some(getError);
  const typedCoordinate = createCoordinate(
    getValue('x') ?? NaN,
    getValue('y') ?? NaN,
    getValue('z'),
  );
  const wgs84Coordinate = getCrsTransform(crsCode).toWgs84(typedCoordinate);
  const isOutsideArea = !hasError && !isInAreaOfUse(crsCode, wgs84Coordinate);

  function handleSubmit(): void {
    setWasSubmitted(true);
    if (!hasError && !isOutsideArea) {
      onSubmit(wgs84Coordinate, typedCoordinate);
      if (closesOnSubmit) {
        onClose();
      }
    }
  }

  return (
    <Dialog
      title={t('recording.coordinates.title')}
      message={shortName}
      error={
        wasSubmitted && isOutsideArea
          ? t('recording.coordinates.outsideArea', { crsName: shortName })
          : undefined
      }
      onDismiss={onClose}
      actions={
        <>
          <Button variant="outline" isWide label={t('common.cancel')} onPress={onClose} />
          <Button isWide label={submitLabel} onPress={handleSubmit} />
        </>
      }
    >
      {children}
      {AXES.map((axis) => (
        <NumberField
          key={axis}
          allowsNegative
          label={labels[axis]}
          unit={isGeographic && axis !== 'z' ? '°' : 'm'}
          value={texts[axis]}
          error={wasSubmitted ? getError(axis) : undefined}
          onChangeText={(text) => setTexts((current) => ({ ...current, [axis]: text }))}
        />
      ))}
    </Dialog>
  );
}
