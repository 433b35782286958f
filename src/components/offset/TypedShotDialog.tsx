import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/shared/Button';
import { ChoiceChips } from '@/components/shared/ChoiceChips';
import { Dialog } from '@/components/shared/Dialog';
import { NumberField } from '@/components/shared/NumberField';
import { Row } from '@/components/shared/Row';
import { parseShotField, SHOT_FIELDS, type ShotFieldName } from '@/domain/offset/typedShot';
import { useIsPositionAccepted } from '@/hooks/position/usePosition';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';

interface TypedShotDialogProps {
  onClose: () => void;
}

const FIELD_NAMES = Object.keys(SHOT_FIELDS) as ShotFieldName[];

export function TypedShotDialog({ onClose }: TypedShotDialogProps): ReactElement {
  const { t } = useTranslation();
  const { offset } = useServices();
  const formatters = useFormatters();
  const isPositionAccepted = useIsPositionAccepted();
  const [texts, setTexts] = useState<Partial<Record<ShotFieldName, string>>>({});
  const [isAzimuthTrue, setIsAzimuthTrue] = useState(false);
  const [wasSubmitted, setWasSubmitted] = useState(false);

  function getValue(name: ShotFieldName): number | null {
    return parseShotField(name, texts[name] ?? '', formatters).value;
  }

  function getError(name: ShotFieldName): string | undefined {
    const { problem } = parseShotField(name, texts[name] ?? '', formatters);
    if (problem !== 'outOfRange') {
      return problem && t(`common.number.${problem}`);
    }
    const { isAngle, min, max } = SHOT_FIELDS[name];
    const formatLimit = isAngle ? formatters.formatAngle : formatters.formatLength;
    return t('offset.typed.outOfRange', { minimum: formatLimit(min), maximum: formatLimit(max) });
  }

  function handleSubmit(): void {
    setWasSubmitted(true);
    if (FIELD_NAMES.some(getError)) {
      return;
    }
    offset.addShot({
      horizontalDistanceM: getValue('horizontalDistanceM'),
      azimuthDeg: getValue('azimuthDeg'),
      inclinationDeg: getValue('inclinationDeg'),
      instrumentHeightM: getValue('instrumentHeightM'),
      isAzimuthTrue,
      isLowQuality: false,
      instrumentName: null,
    });
    onClose();
  }

  function renderField(name: ShotFieldName): ReactElement {
    return (
      <NumberField
        label={t(`offset.fields.${name}`)}
        isRequired={name === 'horizontalDistanceM'}
        allowsNegative={SHOT_FIELDS[name].min < 0}
        unit={SHOT_FIELDS[name].isAngle ? formatters.angleSymbol : formatters.lengthSymbol}
        value={texts[name] ?? ''}
        error={wasSubmitted ? getError(name) : undefined}
        onChangeText={(text) => setTexts({ ...texts, [name]: text })}
        style={SHOT_FIELDS[name].isAngle && styles.angleField}
      />
    );
  }

  return (
    <Dialog
      title={t('offset.typed.title')}
      message={t(isPositionAccepted ? 'offset.typed.message' : 'recording.waitingForAccuracy')}
      onDismiss={onClose}
      actions={
        <>
          <Button variant="outline" isWide label={t('common.cancel')} onPress={onClose} />
          <Button
            isWide
            label={t('common.apply')}
            isDisabled={!isPositionAccepted}
            onPress={handleSubmit}
          />
        </>
      }
    >
      {renderField('horizontalDistanceM')}
      <Row>
        {renderField('azimuthDeg')}
        {renderField('inclinationDeg')}
      </Row>
      <ChoiceChips
        choices={[
          { value: false, label: t('offset.typed.magneticNorth') },
          { value: true, label: t('offset.typed.trueNorth') },
        ]}
        selectedValue={isAzimuthTrue}
        onSelect={setIsAzimuthTrue}
      />
      {renderField('instrumentHeightM')}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  angleField: { flex: 1 },
});
