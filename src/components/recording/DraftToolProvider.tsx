import { type ReactElement, type ReactNode, useState } from 'react';

import { createDraftToolStore, DraftToolContext } from '@/contexts/DraftToolContext';
import { useDraftToolBinding } from '@/hooks/recording/useDraftToolBinding';

interface DraftToolProviderProps {
  projectId: string;
  children: ReactNode;
}

export function DraftToolProvider({ projectId, children }: DraftToolProviderProps): ReactElement {
  const [store] = useState(createDraftToolStore);
  useDraftToolBinding(projectId);
  return <DraftToolContext value={store}>{children}</DraftToolContext>;
}
