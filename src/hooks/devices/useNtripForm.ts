import isEqual from 'lodash/isEqual';
import { useState } from 'react';

import { readTypedAddress, type TypedTcpAddress } from '@/domain/devices/endpoints';
import type { CasterLogin, NtripAccount } from '@/domain/devices/ntrip';

/** The port that IANA assigns to RTCM streams. */
const DEFAULT_PORT = 2101;

interface NtripFormValues extends TypedTcpAddress, Omit<NtripAccount, 'port' | 'isEnabled'> {
  password: string;
}

export interface NtripFormState {
  values: NtripFormValues;
  isDirty: boolean;
  /** The part of the form that the user last tried to use, and whose errors are shown. */
  errorScope: 'none' | 'login' | 'account';
  changeValues: (changes: Partial<NtripFormValues>) => void;
  validateLogin: () => CasterLogin | null;
  validateAccount: () => (NtripAccount & CasterLogin) | null;
  markSaved: () => void;
}

function readLogin(values: NtripFormValues): CasterLogin | null {
  const address = readTypedAddress(values);
  const { version, usesTls, username, password } = values;
  return address && { ...address, version, usesTls, username: username.trim(), password };
}

export function useNtripForm(account: NtripAccount | null, password: string): NtripFormState {
  const [savedValues, setSavedValues] = useState<NtripFormValues>({
    host: '',
    username: '',
    mountpoint: '',
    version: 2,
    usesTls: false,
    sendsPosition: true,
    ...account,
    port: String(account?.port ?? DEFAULT_PORT),
    password,
  });
  const [values, setValues] = useState(savedValues);
  const [errorScope, setErrorScope] = useState<NtripFormState['errorScope']>('none');

  return {
    values,
    errorScope,
    isDirty: !isEqual(values, savedValues),
    changeValues: (changes) => setValues((current) => ({ ...current, ...changes })),
    markSaved: () => setSavedValues(values),
    validateLogin() {
      setErrorScope('login');
      return readLogin(values);
    },
    validateAccount() {
      setErrorScope('account');
      const login = readLogin(values);
      const mountpoint = values.mountpoint.trim();
      return login && mountpoint !== ''
        ? { ...login, mountpoint, sendsPosition: values.sendsPosition, isEnabled: true }
        : null;
    },
  };
}
