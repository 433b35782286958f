import isEqual from 'lodash/isEqual';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type Svg from 'react-native-svg';

import { Button } from '@/components/shared/Button';
import { FullScreenLayer } from '@/components/shared/FullScreenLayer';
import { IconButton } from '@/components/shared/IconButton';
import { Row } from '@/components/shared/Row';
import { Sheet } from '@/components/shared/Sheet';
import type { FieldDefinition } from '@/domain/forms/types';
import { BLANK_SKETCH_SIZE } from '@/domain/media/sketch';
import type { MediaActions } from '@/hooks/media/useFormMedia';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import type { DisplayedMedia } from '@/services/media/mediaUris';
import { spacing } from '@/theme/metrics';
import { PEN_COLORS, PEN_WIDTHS_PX } from '@/theme/sketchPens';

import { MediaThumbnail } from './MediaThumbnail';
import { MediaTile } from './MediaTile';
import { PenPicker } from './PenPicker';
import { SketchCanvas, type SketchPage, type SketchPen } from './SketchCanvas';

interface SketchEditorProps {
  field: FieldDefinition;
  /** `null` starts a new sketch. */
  sketch: DisplayedMedia | null;
  /** The photos of the form, which can serve as the background. */
  photos: DisplayedMedia[];
  actions: MediaActions;
  onClose: () => void;
}

const BLANK_PAGE: SketchPage = { ...BLANK_SKETCH_SIZE, backgroundPath: null, backgroundUri: null };

export function SketchEditor({
  field,
  sketch,
  photos,
  actions,
  onClose,
}: SketchEditorProps): ReactElement {
  const { t } = useTranslation();
  const confirmDiscard = useDiscardConfirmation();
  const { width, height } = useWindowDimensions();
  const svgRef = useRef<Svg>(null);
  const [page, setPage] = useState<SketchPage>(sketch ?? BLANK_PAGE);
  const [strokes, setStrokes] = useState(sketch?.strokes ?? []);
  const [pen, setPen] = useState<SketchPen>({
    color: PEN_COLORS.red,
    widthPx: PEN_WIDTHS_PX.medium,
  });
  const [isChoosingBackground, setIsChoosingBackground] = useState(false);
  const hasChanges =
    !isEqual(strokes, sketch?.strokes ?? []) ||
    page.backgroundPath !== (sketch?.backgroundPath ?? null);

  function handleDone(): void {
    const svgView = svgRef.current;
    if (!hasChanges || !svgView) {
      onClose();
      return;
    }
    const { backgroundPath } = page;
    actions.saveSketch(
      field.key,
      { svgView, strokes, backgroundPath, replacedMediaId: sketch?.id ?? null },
      onClose,
    );
  }

  function handleSelectBackground(photo: DisplayedMedia | null): void {
    setPage(
      photo ? { ...photo, backgroundPath: photo.filePath, backgroundUri: photo.uri } : BLANK_PAGE,
    );
    setIsChoosingBackground(false);
  }

  return (
    <FullScreenLayer
      isFullWidth
      title={field.label}
      background="light"
      onClose={() => confirmDiscard(hasChanges, onClose)}
      headerActions={
        <>
          <IconButton
            icon="undo"
            label={t('common.undo')}
            isDisabled={strokes.length === 0}
            onPress={() => setStrokes(strokes.slice(0, -1))}
          />
          {sketch && (
            <IconButton
              icon="trash-can-outline"
              label={t('forms.media.remove.sketch')}
              onPress={() => actions.removeMedia(sketch, onClose)}
            />
          )}
        </>
      }
    >
      <View style={[styles.body, width > height && styles.landscapeBody]}>
        <SketchCanvas
          svgRef={svgRef}
          page={page}
          pen={pen}
          strokes={strokes}
          onAddStroke={(stroke) => setStrokes((previousStrokes) => [...previousStrokes, stroke])}
        />
        <View style={styles.tools}>
          <PenPicker pen={pen} onChange={setPen}>
            <Button
              variant="outline"
              isWide
              icon="image-outline"
              label={t('forms.sketch.background')}
              onPress={() => setIsChoosingBackground(true)}
            />
          </PenPicker>
          <Button label={t('common.done')} isBusy={actions.isSavingSketch} onPress={handleDone} />
        </View>
      </View>
      {isChoosingBackground && (
        <Sheet
          title={t('forms.sketch.background')}
          subtitle={t('forms.sketch.backgroundHint')}
          onClose={() => setIsChoosingBackground(false)}
        >
          <Row>
            <MediaTile
              icon="file-outline"
              label={t('forms.sketch.blankPage')}
              onPress={() => handleSelectBackground(null)}
            />
            {photos.map((photo, index) => (
              <MediaThumbnail
                key={photo.id}
                media={photo}
                index={index}
                onPress={() => handleSelectBackground(photo)}
              />
            ))}
          </Row>
        </Sheet>
      )}
    </FullScreenLayer>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  landscapeBody: { flexDirection: 'row' },
  tools: {
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
