import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/shared/Button';
import { Row } from '@/components/shared/Row';
import { Screen } from '@/components/shared/Screen';
import { ScrollBody } from '@/components/shared/ScrollBody';
import { Section } from '@/components/shared/Section';
import { TextField } from '@/components/shared/TextField';
import type { Project } from '@/domain/projects/types';
import {
  convertThresholdToMetres,
  type ParsedProjectFields,
  useProjectForm,
} from '@/hooks/projects/useProjectForm';
import { useReferenceSystems } from '@/hooks/projects/useReferenceSystems';
import { useSaveProject } from '@/hooks/projects/useSaveProject';
import { usePreference } from '@/hooks/settings/usePreferences';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';

import { CoordinatesSection } from './CoordinatesSection';
import { PrecisionSection } from './PrecisionSection';
import { ProjectNumberField } from './ProjectNumberField';

interface ProjectEditorProps {
  /** `null` creates a project. */
  project: Project | null;
}

export function ProjectEditor({ project }: ProjectEditorProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lengthUnit = usePreference('lengthUnit');
  const { control, formState, handleSubmit } = useProjectForm(project);
  const systems = useReferenceSystems(project);
  const saveProject = useSaveProject(project?.id);
  const { allowLeaving } = useLeaveGuard({
    hasUnsavedChanges: formState.isDirty || systems.isChanged,
  });

  function handleSave({ threshold, ...fields }: ParsedProjectFields): void {
    const { crsCode, geoidId } = systems;
    const precisionThresholdM = convertThresholdToMetres(threshold, lengthUnit);
    saveProject.run({ ...fields, crsCode, geoidId, precisionThresholdM }, (projectId) => {
      allowLeaving();
      // `popTo` replaces this screen when no map is open under it.
      navigation.dispatch(StackActions.popTo('Map', { projectId }));
    });
  }

  return (
    <Screen
      title={project ? t('geodesy.editor.editTitle') : t('geodesy.editor.newTitle')}
      exitButton="close"
      footer={
        <Row>
          <Button variant="outline" label={t('common.cancel')} onPress={navigation.goBack} />
          <Button
            isWide
            label={t('common.save')}
            isBusy={saveProject.isPending}
            onPress={() => void handleSubmit(handleSave)()}
          />
        </Row>
      }
    >
      <ScrollBody>
        <Controller
          control={control}
          name="name"
          render={({ field, fieldState }) => (
            <TextField
              ref={field.ref}
              label={t('common.name')}
              placeholder={t('geodesy.editor.namePlaceholder')}
              value={field.value}
              error={fieldState.error?.message}
              onChangeText={field.onChange}
              isRequired
              autoFocus={project === null}
              returnKeyType="done"
            />
          )}
        />
        <CoordinatesSection project={project} systems={systems} />
        <PrecisionSection control={control} />
        <Section title={t('geodesy.editor.averaging')} hint={t('geodesy.editor.averagingHint')}>
          <Row>
            <ProjectNumberField
              control={control}
              name="avgMinSamples"
              label={t('geodesy.editor.minSamples')}
              keyboardType="number-pad"
              style={styles.column}
            />
            <ProjectNumberField
              control={control}
              name="avgMaxSeconds"
              label={t('geodesy.editor.maxSeconds')}
              keyboardType="number-pad"
              unit="s"
              style={styles.column}
            />
          </Row>
        </Section>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
});
