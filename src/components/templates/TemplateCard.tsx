import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Badge } from '@/components/shared/Badge';
import { Card } from '@/components/shared/Card';
import { IconButton } from '@/components/shared/IconButton';
import { Row } from '@/components/shared/Row';
import { Touchable } from '@/components/shared/Touchable';
import type { FormTemplate } from '@/domain/forms/types';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

import { TemplateMenu } from './TemplateMenu';

interface TemplateCardProps {
  template: FormTemplate;
  layerCount: number;
  onOpen: () => void;
}

export function TemplateCard({ template, layerCount, onOpen }: TemplateCardProps): ReactElement {
  const { name, fields, geometryType } = template;
  const { t } = useTranslation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <Card style={styles.card}>
      <Touchable aria-label={name} onPress={onOpen} style={styles.content}>
        <AppText variant="heading" numberOfLines={2}>
          {name}
        </AppText>
        {fields.length > 0 && (
          <AppText variant="caption" isMuted numberOfLines={1}>
            {fields.map((field) => field.label).join(' · ')}
          </AppText>
        )}
        <Row style={styles.badges}>
          <Badge label={t('templates.fieldCount', { count: fields.length })} />
          {geometryType && <Badge label={t(`templates.geometry.${geometryType}`)} />}
          {layerCount === 0 ? (
            <Badge intent="neutral" label={t('templates.unused')} />
          ) : (
            <Badge
              intent="success"
              icon="layers-outline"
              label={t('templates.layerCount', { count: layerCount })}
            />
          )}
        </Row>
      </Touchable>
      <IconButton
        icon="dots-vertical"
        color={colors.textMutedOnBrand}
        label={t('templates.menu', { name })}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <TemplateMenu
          template={template}
          layerCount={layerCount}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: 0, padding: 0 },
  content: { flex: 1, gap: spacing.xs, padding: spacing.lg, paddingRight: 0 },
  badges: { marginTop: spacing.xs },
});
