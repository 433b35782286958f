import sumBy from 'lodash/sumBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeList } from '@/components/files/NoticeList';
import { Button } from '@/components/shared/Button';
import { Icon } from '@/components/shared/Icon';
import { ListCard } from '@/components/shared/ListCard';
import { ListRow } from '@/components/shared/ListRow';
import { Notice } from '@/components/shared/Notice';
import { Row } from '@/components/shared/Row';
import { Screen } from '@/components/shared/Screen';
import { ScrollBody } from '@/components/shared/ScrollBody';
import { Section } from '@/components/shared/Section';
import { useConvertToEditable } from '@/hooks/import/useConvertToEditable';
import { useShowLayersOnMap } from '@/hooks/import/useShowLayersOnMap';
import { useLayersQuery } from '@/hooks/layers/useLayersQuery';
import type { ImportResult } from '@/services/import/types';

interface ImportSummaryProps {
  projectId: string;
  results: ImportResult[];
  onImportAgain: () => void;
  onDone: () => void;
}

export function ImportSummary({
  projectId,
  results,
  onImportAgain,
  onDone,
}: ImportSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { requestConversion, isPending } = useConvertToEditable();
  const layerIds = results.flatMap((result) => result.layerIds);
  const layers =
    useLayersQuery(projectId).data?.filter((layer) => layerIds.includes(layer.id)) ?? [];
  const showOnMap = useShowLayersOnMap(projectId, layerIds);
  const featureCount = sumBy(results, (result) => result.featureCount);

  const footer = (
    <Row isSingleLine>
      <Button variant="outline" label={t('common.done')} onPress={onDone} />
      <Button
        variant="accent"
        icon="map-outline"
        isWide
        label={t('import.result.showOnMap')}
        onPress={showOnMap}
      />
    </Row>
  );

  return (
    <Screen title={t('import.title')} footer={footer}>
      <ScrollBody>
        {featureCount > 0 ? (
          <Notice intent="success" title={t('import.done', { count: featureCount })} />
        ) : (
          <Notice intent="danger" title={t('import.failed')} />
        )}
        {layers.length > 0 && (
          <Section
            title={t('export.layers.title')}
            hint={
              layers.every(({ editable }) => editable) ? undefined : t('import.result.readOnlyHint')
            }
          >
            <ListCard>
              {layers.map((layer) => (
                <ListRow
                  key={layer.id}
                  leading={<Icon name="layers-outline" color={layer.color} />}
                  title={layer.name}
                  subtitle={t(layer.editable ? 'import.result.editable' : 'import.result.readOnly')}
                  trailing={
                    !layer.editable && (
                      <Button
                        variant="text"
                        label={t('import.convert.confirm')}
                        accessibilityLabel={t('import.convert.action')}
                        isBusy={isPending}
                        onPress={() => void requestConversion(layer)}
                      />
                    )
                  }
                />
              ))}
            </ListCard>
          </Section>
        )}
        {results.map(
          (result, index) =>
            result.warnings.length > 0 && <NoticeList key={index} notices={result.warnings} />,
        )}
        <Button variant="text" label={t('import.result.again')} onPress={onImportAgain} />
      </ScrollBody>
    </Screen>
  );
}
