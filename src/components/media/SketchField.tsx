import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { Row } from '@/components/shared/Row';
import { Touchable } from '@/components/shared/Touchable';
import { listFieldMedia } from '@/domain/forms/formFields';
import type { DisplayedMedia } from '@/services/media/mediaUris';
import { colors } from '@/theme/colors';
import { radii, sizes, spacing } from '@/theme/metrics';

import { MediaThumbnail } from './MediaThumbnail';
import { MediaTile } from './MediaTile';
import type { MediaFieldProps } from './PhotoField';
import { SketchEditor } from './SketchEditor';

export function SketchField({ field, media, actions }: MediaFieldProps): ReactElement {
  const { t } = useTranslation();
  const [editor, setEditor] = useState<{ sketch: DisplayedMedia | null } | null>(null);
  const sketches = listFieldMedia(field, media);
  const handleAdd = (): void => setEditor({ sketch: null });

  return (
    <>
      {sketches.length === 0 ? (
        <Touchable
          aria-label={t('forms.sketch.draw')}
          disabled={!actions}
          onPress={handleAdd}
          style={styles.drawButton}
        >
          <Icon name="draw" color={colors.action} />
          <AppText variant="bodyStrong" color={colors.action}>
            {t('forms.sketch.draw')}
          </AppText>
        </Touchable>
      ) : (
        <Row>
          {sketches.map((sketch, index) => (
            <MediaThumbnail
              key={sketch.id}
              media={sketch}
              index={index}
              onPress={() => setEditor({ sketch })}
            />
          ))}
          <MediaTile icon="draw" label={t('forms.sketch.add')} onPress={handleAdd} />
        </Row>
      )}
      {editor && actions && (
        <SketchEditor
          field={field}
          sketch={editor.sketch}
          photos={media.filter((item) => item.kind === 'photo')}
          actions={actions}
          onClose={() => setEditor(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  drawButton: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceRaised,
  },
});
