import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { findFeatureTitle } from '@/domain/features/featureTitle';
import type { Attributes, FeatureId } from '@/domain/features/types';
import { getGeometryType } from '@/domain/geometry/coordinates';
import { useFormMedia } from '@/hooks/media/useFormMedia';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useNotifications } from '@/hooks/useNotifications';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import { useServices } from '@/hooks/useServices';
import { deleteFeature } from '@/services/features/deleteFeature';
import { discardFormChanges } from '@/services/forms/discardFormChanges';
import {
  type FeatureForm,
  loadFeatureForm,
  saveFeatureForm,
  storeFormInputs,
} from '@/services/forms/featureForm';
import type { DisplayedMedia } from '@/services/media/mediaUris';

import { type AttributeForm, useAttributeForm } from './useAttributeForm';

/** Loads once: a later change in the database must not replace what the user is typing. */
export function useFeatureFormQuery(featureId: FeatureId): UseQueryResult<FeatureForm> {
  return useServiceQuery({
    queryKey: ['featureForm', featureId],
    topics: [],
    loadData: (services) => loadFeatureForm(services, featureId),
  });
}

interface FeatureFormState {
  form: AttributeForm;
  media: DisplayedMedia[];
  isSaving: boolean;
  /** Why Save failed, or why the typed values could not be stored. */
  writeError: unknown;
  markMediaChanged: () => void;
  saveAttributes: (attributes: Attributes) => void;
}

export function useFeatureForm(featureForm: FeatureForm, keepsDraft: boolean): FeatureFormState {
  const { feature, fields, restoredInputs, wasRestored } = featureForm;
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useNavigation();
  const { showToast } = useNotifications();
  const media = useFormMedia(feature);
  const form = useAttributeForm(
    { fields, inputs: restoredInputs, media },
    { storedAttributes: feature.attributes, checksRequired: !keepsDraft },
  );
  const [hasChanges, setHasChanges] = useState(wasRestored);
  const [storeError, setStoreError] = useState<unknown>(null);
  // The keyboard can still send a correction while the screen closes. It must not create a draft.
  const isClosingRef = useRef(false);

  // Each change is queued at once, so nothing is left to flush when the app goes to the background.
  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values, type }) {
          if (type === 'change' && !isClosingRef.current) {
            setHasChanges(true);
            storeFormInputs(services, featureForm, values.inputs).then(
              () => setStoreError(null),
              setStoreError,
            );
          }
        },
      }),
    [subscribe, services, featureForm],
  );

  async function closeForm(write: () => Promise<void>): Promise<void> {
    isClosingRef.current = true;
    try {
      await write();
    } catch (error) {
      isClosingRef.current = false;
      throw error;
    }
  }

  const isNewFeature = feature.status === 'draft' && !keepsDraft;
  const { allowLeaving } = useLeaveGuard({
    hasUnsavedChanges: isNewFeature || hasChanges,
    title: isNewFeature ? t(`forms.discardNew.${getGeometryType(feature.geometry)}`) : undefined,
    message: isNewFeature ? t('forms.discardNew.message') : undefined,
    onDiscard: () =>
      closeForm(() =>
        isNewFeature
          ? deleteFeature(services, feature.id)
          : discardFormChanges(services, feature.id),
      ),
  });

  const saving = useServiceMutation(
    (context, attributes: Attributes) =>
      closeForm(() => saveFeatureForm(context, featureForm, attributes, { keepsDraft })),
    { showsErrorToast: false },
  );

  function saveAttributes(attributes: Attributes): void {
    if (isClosingRef.current) {
      return;
    }
    saving.run(attributes, () => {
      const title = findFeatureTitle(attributes, fields);
      showToast(title === null || keepsDraft ? t('forms.saved') : t('forms.savedNamed', { title }));
      allowLeaving();
      navigation.goBack();
    });
  }

  return {
    form,
    media,
    isSaving: saving.isPending,
    writeError: saving.error ?? storeError,
    markMediaChanged: () => setHasChanges(true),
    saveAttributes,
  };
}
