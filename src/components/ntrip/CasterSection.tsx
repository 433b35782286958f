import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TcpAddressFields } from '@/components/devices/TcpAddressFields';
import { Card } from '@/components/shared/Card';
import { ChoiceChips } from '@/components/shared/ChoiceChips';
import { IconButton } from '@/components/shared/IconButton';
import { ListCard } from '@/components/shared/ListCard';
import { ListRow } from '@/components/shared/ListRow';
import { Section } from '@/components/shared/Section';
import { TextField } from '@/components/shared/TextField';
import type { NtripFormState } from '@/hooks/devices/useNtripForm';

const NTRIP_VERSIONS = [2, 1] as const;

interface CasterSectionProps {
  form: NtripFormState;
}

export function CasterSection({
  form: { values, errorScope, changeValues },
}: CasterSectionProps): ReactElement {
  const { t } = useTranslation();
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  return (
    <Section title={t('devices.ntrip.caster')}>
      <Card>
        <TcpAddressFields
          address={values}
          showsErrors={errorScope !== 'none'}
          onChange={changeValues}
        />
        <TextField
          label={t('devices.ntrip.username')}
          value={values.username}
          onChangeText={(username) => changeValues({ username })}
          autoCapitalize="none"
          autoCorrect={false}
        />
        <TextField
          label={t('devices.ntrip.password')}
          value={values.password}
          onChangeText={(password) => changeValues({ password })}
          secureTextEntry={!isPasswordVisible}
          autoCapitalize="none"
          autoCorrect={false}
          trailing={
            <IconButton
              icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
              label={t(
                isPasswordVisible ? 'devices.ntrip.hidePassword' : 'devices.ntrip.showPassword',
              )}
              onPress={() => setIsPasswordVisible(!isPasswordVisible)}
            />
          }
        />
        <ChoiceChips
          choices={NTRIP_VERSIONS.map((version) => ({
            value: version,
            label: t('devices.ntrip.version', { version }),
          }))}
          selectedValue={values.version}
          onSelect={(version) => changeValues({ version })}
        />
      </Card>
      <ListCard>
        <ListRow
          title={t('devices.ntrip.useTls')}
          subtitle={t('devices.ntrip.useTlsHint')}
          control="switch"
          isChecked={values.usesTls}
          onPress={() => changeValues({ usesTls: !values.usesTls })}
        />
      </ListCard>
    </Section>
  );
}
