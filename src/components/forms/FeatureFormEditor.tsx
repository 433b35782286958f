import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/shared/Button';
import { Notice } from '@/components/shared/Notice';
import { Row } from '@/components/shared/Row';
import { Screen } from '@/components/shared/Screen';
import { getFeatureTitle } from '@/domain/features/featureTitle';
import { getGeometryType } from '@/domain/geometry/coordinates';
import { useFeatureForm } from '@/hooks/forms/useFeatureForm';
import { useMediaActions } from '@/hooks/media/useFormMedia';
import { describeError } from '@/i18n/describeError';
import type { FeatureForm } from '@/services/forms/featureForm';
import { spacing } from '@/theme/metrics';

import { AttributeFields } from './AttributeFields';
import { QualityBadges } from './QualityBadges';

interface FeatureFormEditorProps {
  featureForm: FeatureForm;
  keepsDraft: boolean;
}

export function FeatureFormEditor({
  featureForm,
  keepsDraft,
}: FeatureFormEditorProps): ReactElement {
  const { feature, layer, fields, wasRestored } = featureForm;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { form, media, isSaving, writeError, markMediaChanged, saveAttributes } = useFeatureForm(
    featureForm,
    keepsDraft,
  );
  const mediaActions = useMediaActions(feature.id, markMediaChanged);
  const title =
    feature.status === 'draft'
      ? t(`forms.newTitle.${getGeometryType(feature.geometry)}`)
      : getFeatureTitle(feature, fields);

  return (
    <Screen
      title={title}
      subtitle={layer.name}
      exitButton="close"
      footer={
        <View style={styles.footer}>
          {writeError !== null && <Notice intent="danger" message={describeError(t, writeError)} />}
          <Row>
            <Button variant="outline" label={t('common.cancel')} onPress={navigation.goBack} />
            <Button
              isWide
              label={t('common.save')}
              isBusy={isSaving || mediaActions.busyFieldKey !== null}
              onPress={form.handleSubmit(({ attributes }) => saveAttributes(attributes))}
            />
          </Row>
        </View>
      }
    >
      <AttributeFields form={form} fields={fields} media={media} mediaActions={mediaActions}>
        <QualityBadges feature={feature} crsCode={featureForm.crsCode} />
        {wasRestored && <Notice intent="info" icon="history" message={t('forms.restored')} />}
        {fields.length === 0 && (
          <Notice
            intent="neutral"
            title={t('forms.noFields.title')}
            message={t('forms.noFields.message')}
          />
        )}
      </AttributeFields>
    </Screen>
  );
}

const styles = StyleSheet.create({ footer: { gap: spacing.sm } });
