import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LayerTemplateField } from '@/components/layer/LayerTemplateField';
import { Button } from '@/components/shared/Button';
import { ChoiceChips } from '@/components/shared/ChoiceChips';
import { FieldFrame } from '@/components/shared/FieldFrame';
import { Screen } from '@/components/shared/Screen';
import { ScrollBody } from '@/components/shared/ScrollBody';
import { TextField } from '@/components/shared/TextField';
import { GEOMETRY_TYPES, type GeometryType } from '@/domain/geometry/types';
import { useAddCaptureLayer } from '@/hooks/layers/useLayerMutations';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';

export function NewLayerScreen({ route }: StaticScreenProps<{ projectId: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const creation = useAddCaptureLayer();
  const [nameText, setNameText] = useState('');
  const [geometryType, setGeometryType] = useState<GeometryType>('point');
  // A template can be restricted to one geometry type, so each type keeps its own choice.
  const [templateIds, setTemplateIds] = useState<Partial<Record<GeometryType, string | null>>>({});
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const name = nameText.trim();
  const templateId = templateIds[geometryType] ?? null;
  const { allowLeaving } = useLeaveGuard({ hasUnsavedChanges: name !== '' });

  function handleCreate(): void {
    setWasSubmitted(true);
    if (name !== '') {
      creation.run({ projectId: route.params.projectId, name, geometryType, templateId }, () => {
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
            onSelect={setGeometryType}
          />
        </FieldFrame>
        <LayerTemplateField
          geometryType={geometryType}
          templateId={templateId}
          onChange={(newId) => setTemplateIds({ ...templateIds, [geometryType]: newId })}
        />
      </ScrollBody>
    </Screen>
  );
}
