import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError } from '@/i18n/describeError';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { LoadingState } from './LoadingState';
import { Screen } from './Screen';

interface QueryBoundaryProps<Data> {
  query: UseQueryResult<Data>;
  /** Set it when `children` renders the `Screen`: the loading and error states then get their own. */
  screenTitle?: string;
  children: (data: Data) => ReactNode;
}

/** Shows the loading and error states of `query`, and `children` once it has data. */
export function QueryBoundary<Data>({
  query,
  screenTitle,
  children,
}: QueryBoundaryProps<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.data !== undefined) {
    return children(query.data);
  }
  const state = query.isError ? (
    <EmptyState
      icon="alert-circle-outline"
      intent="danger"
      title={t('common.loadFailed')}
      message={describeError(t, query.error)}
    >
      <Button icon="refresh" label={t('common.retry')} onPress={() => void query.refetch()} />
    </EmptyState>
  ) : (
    <LoadingState />
  );
  return screenTitle === undefined ? state : <Screen title={screenTitle}>{state}</Screen>;
}
