import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/shared/Button';
import { ChoiceChips } from '@/components/shared/ChoiceChips';
import { FieldFrame } from '@/components/shared/FieldFrame';
import { Row } from '@/components/shared/Row';
import { Screen } from '@/components/shared/Screen';
import { ScrollBody } from '@/components/shared/ScrollBody';
import { Section } from '@/components/shared/Section';
import type { WmsFormValues } from '@/domain/backgrounds/wmsForm';
import { useWmsEditor, type WmsEditorTarget } from '@/hooks/backgrounds/useWmsEditor';

import { WmsLayerBrowser } from './WmsLayerBrowser';
import { WmsTextField } from './WmsTextField';

interface WmsFormProps {
  target: WmsEditorTarget;
  initialValues: WmsFormValues;
}

const FORMAT_CHOICES = [
  { value: 'image/png', label: 'PNG' },
  { value: 'image/jpeg', label: 'JPEG' },
];

const VERSION_CHOICES = ['1.3.0', '1.1.1'].map((version) => ({ value: version, label: version }));

export function WmsForm({ target, initialValues }: WmsFormProps): ReactElement {
  const { t } = useTranslation();
  const { form, isSaving, saveLayer } = useWmsEditor(target, initialValues);
  const { control } = form;
  const formatField = useController({ control, name: 'format' }).field;
  const versionField = useController({ control, name: 'version' }).field;

  return (
    <Screen
      title={t('backgrounds.wms.title')}
      exitButton="close"
      footer={<Button label={t('common.save')} isBusy={isSaving} onPress={saveLayer} />}
    >
      <ScrollBody>
        <Section title={t('backgrounds.wms.service')}>
          <WmsTextField
            control={control}
            name="url"
            invalidText={t('backgrounds.wms.invalid.url')}
            hint={t('backgrounds.wms.urlHint')}
            placeholder="https://"
            keyboardType="url"
          />
          <Row>
            <WmsTextField
              control={control}
              name="username"
              placeholder={t('backgrounds.wms.optional')}
              style={styles.half}
            />
            <WmsTextField
              control={control}
              name="password"
              placeholder={t('backgrounds.wms.optional')}
              secureTextEntry
              style={styles.half}
            />
          </Row>
        </Section>
        <Section title={t('backgrounds.wms.layer')}>
          <WmsLayerBrowser form={form} />
        </Section>
        <WmsTextField
          control={control}
          name="layerName"
          invalidText={t('backgrounds.wms.invalid.layerName')}
        />
        <WmsTextField
          control={control}
          name="name"
          autoCapitalize="sentences"
          placeholder={t('backgrounds.wms.optional')}
        />
        <WmsTextField
          control={control}
          name="crsCode"
          invalidText={t('backgrounds.wms.invalid.crsCode')}
          hint={t('backgrounds.wms.crsHint')}
        />
        <FieldFrame label={t('backgrounds.wms.fields.format')}>
          <ChoiceChips<string>
            choices={FORMAT_CHOICES}
            selectedValue={formatField.value}
            onSelect={formatField.onChange}
          />
        </FieldFrame>
        <FieldFrame label={t('backgrounds.wms.fields.version')}>
          <ChoiceChips<string>
            choices={VERSION_CHOICES}
            selectedValue={versionField.value}
            onSelect={versionField.onChange}
          />
        </FieldFrame>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1 },
});
