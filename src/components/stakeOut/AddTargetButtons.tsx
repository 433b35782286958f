import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/shared/ListCard';
import { ListRow } from '@/components/shared/ListRow';
import { Row } from '@/components/shared/Row';
import { Section } from '@/components/shared/Section';
import { ToolButton } from '@/components/shared/ToolButton';
import type { Project } from '@/domain/projects/types';
import { useReturnToMap } from '@/hooks/map/useReturnToMap';
import { usePickTargetFile } from '@/hooks/stakeOut/useStakeTargets';
import type { CsvFile } from '@/services/import/pickCsvFile';

import { TargetImport } from './TargetImport';
import { TypedTargetDialog } from './TypedTargetDialog';

interface AddTargetButtonsProps {
  project: Project;
  /** Shows rows that explain each source, in place of a row of buttons. */
  hasDescriptions: boolean;
}

export function AddTargetButtons({
  project,
  hasDescriptions,
}: AddTargetButtonsProps): ReactElement {
  const { t } = useTranslation();
  const returnToMap = useReturnToMap(project.id);
  const picking = usePickTargetFile();
  const [file, setFile] = useState<CsvFile | null>(null);
  const [isTyping, setIsTyping] = useState(false);
  const sources = [
    {
      name: 'csv',
      icon: 'file-delimited-outline',
      isDisabled: picking.isPending,
      onPress: () => picking.run(undefined, setFile),
    },
    { name: 'coordinates', icon: 'keyboard-outline', onPress: () => setIsTyping(true) },
    {
      name: 'map',
      icon: 'gesture-tap',
      onPress: () => returnToMap({ type: 'startTool', toolId: 'pickTarget' }),
    },
  ] as const;

  return (
    <>
      {hasDescriptions ? (
        <Section title={t('stakeOut.add.title')} hint={t('stakeOut.addHints.feature')}>
          <ListCard>
            {sources.map(({ name, ...props }) => (
              <ListRow
                key={name}
                {...props}
                title={t(`stakeOut.add.${name}`)}
                subtitle={t(`stakeOut.addHints.${name}`)}
                control="chevron"
              />
            ))}
          </ListCard>
        </Section>
      ) : (
        <Row>
          {sources.map(({ name, ...props }) => (
            <ToolButton key={name} {...props} label={t(`stakeOut.add.${name}`)} />
          ))}
        </Row>
      )}
      {file && <TargetImport project={project} file={file} onClose={() => setFile(null)} />}
      {isTyping && <TypedTargetDialog project={project} onClose={() => setIsTyping(false)} />}
    </>
  );
}
