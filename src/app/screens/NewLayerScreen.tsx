import { CommonActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LayerTemplateField } from '@/components/layers/LayerTemplateField';
import { Button } from '@/components/shared/Button';
import { ChoiceChips } from '@/components/shared/ChoiceChips';
import { FieldFrame } from '@/components/shared/FieldFrame';
import { Screen } from '@/components/shared/Screen';
import { ScrollBody } from '@/components/shared/ScrollBody';
import { TextField } from '@/components/shared/TextField';
import { fitsLayer } from '@/domain/forms/templateEditing';
import { GEOMETRY_TYPES, type GeometryType } from '@/domain/geometry/types';
import { useAddCaptureLayer } from '@/hooks/layers/useLayerMutations';
import { useFittingTemplates } from '@/hooks/templates/useTemplates';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';

/** The chosen template is a parameter, so that the template editor can hand back a new one. */
type NewLayerScreenProps = StaticScreenProps<{ projectId: string; templateId?: string | null }>;

export function NewLayerScreen({ route }: NewLayerScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const creation = useAddCaptureLayer();
  const [nameText, setNameText] = useState('');
  const [geometryType, setGeometryType] = useState<GeometryType>('point');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const name = nameText.trim();
  const { projectId, templateId = null } = route.params;
  const template = useFittingTemplates(geometryType).find(({ id }) => id === templateId);
  const { allowLeaving } = useLeaveGuard({ hasUnsavedChanges: name !== '' });

  function selectTemplate(selectedId: string | null): void {
    navigation.dispatch(CommonActions.setParams({ templateId: selectedId }));
  }

  function selectGeometryType(selectedType: GeometryType): void {
    setGeometryType(selectedType);
    if (template && !fitsLayer(template, { geometryType: selectedType })) {
      selectTemplate(null);
    }
  }

  function handleCreate(): void {
    setWasSubmitted(true);
    if (name !== '') {
      creation.run({ projectId, name, geometryType, templateId }, () => {
        allowLeaving();
        navigation.goBack();
      });
    }
  }

  return (
    <Screen
      title={t('layers.newLayer')}
      exitButton="close"
      footer={
        <Button
          variant="accent"
          label={t('common.create')}
          isBusy={creation.isPending}
          onPress={handleCreate}
        />
      }
    >
      <ScrollBody>
        <TextField
          label={t('common.name')}
          isRequired
          autoFocus
          value={nameText}
          onChangeText={setNameText}
          error={wasSubmitted && name === '' ? t('common.nameRequired') : undefined}
        />
        <FieldFrame label={t('layers.geometry.label')} hint={t('layers.geometry.hint')}>
          <ChoiceChips
            choices={GEOMETRY_TYPES.map((value) => ({
              value,
              label: t(`layers.geometry.${value}`),
            }))}
            selectedValue={geometryType}
            onSelect={selectGeometryType}
          />
        </FieldFrame>
        <LayerTemplateField
          geometryType={geometryType}
          templateId={templateId}
          onChange={selectTemplate}
          onCreate={(starterId) =>
            navigation.navigate('TemplateEditor', { starterId, layer: { id: null, name } })
          }
        />
      </ScrollBody>
    </Screen>
  );
}
