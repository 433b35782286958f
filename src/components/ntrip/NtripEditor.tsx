import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { Button } from '@/components/shared/Button';
import { Notice } from '@/components/shared/Notice';
import { Screen } from '@/components/shared/Screen';
import { ScrollBody } from '@/components/shared/ScrollBody';
import {
  useCorrectionState,
  useDeleteNtripAccount,
  useSaveNtripAccount,
} from '@/hooks/devices/useNtrip';
import { useNtripForm } from '@/hooks/devices/useNtripForm';
import { usePreference } from '@/hooks/settings/usePreferences';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useNotifications } from '@/hooks/useNotifications';

import { CasterSection } from './CasterSection';
import { MountpointSection } from './MountpointSection';
import { NtripStatusSection } from './NtripStatusSection';

interface NtripEditorProps {
  storedPassword: string;
}

export function NtripEditor({ storedPassword }: NtripEditorProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestConfirmation } = useNotifications();
  const account = usePreference('ntripAccount');
  const form = useNtripForm(account, storedPassword);
  const isConnected = useCorrectionState(({ status }) => status.state === 'connected');
  const saving = useSaveNtripAccount();
  const deletion = useDeleteNtripAccount();
  const { allowLeaving } = useLeaveGuard({ hasUnsavedChanges: form.isDirty });
  const scrollRef = useRef<ScrollView>(null);

  function handleSave(): void {
    const validAccount = form.validateAccount();
    if (validAccount) {
      // The screen stays open, and shows at its top whether the caster accepts the account.
      saving.run(validAccount, () => {
        form.markSaved();
        scrollRef.current?.scrollTo({ y: 0 });
      });
    }
  }

  async function handleRemove(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('devices.ntrip.removeTitle'),
      message: t('devices.ntrip.removeMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.run(undefined, () => {
        allowLeaving();
        navigation.goBack();
      });
    }
  }

  return (
    <Screen
      title={t('devices.ntrip.title')}
      footer={
        isConnected && !form.isDirty ? (
          <Button label={t('common.done')} onPress={() => navigation.goBack()} />
        ) : (
          <Button label={t('devices.ntrip.save')} isBusy={saving.isPending} onPress={handleSave} />
        )
      }
    >
      <ScrollBody ref={scrollRef}>
        {account ? (
          <NtripStatusSection account={account} />
        ) : (
          <Notice intent="info" message={t('devices.ntrip.explanation')} />
        )}
        <CasterSection form={form} />
        <MountpointSection form={form} />
        {account && (
          <Button
            variant="dangerOutline"
            label={t('devices.ntrip.remove')}
            onPress={handleRemove}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
