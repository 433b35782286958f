import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/shared/IconButton';
import { colors } from '@/theme/colors';

interface VisibilityButtonProps {
  /** The name of the layer or the track, for screen readers. */
  name: string;
  isVisible: boolean;
  onPress: () => void;
}

export function VisibilityButton({
  name,
  isVisible,
  onPress,
}: VisibilityButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={isVisible ? 'eye-outline' : 'eye-off-outline'}
      color={isVisible ? colors.text : colors.textMuted}
      label={t(isVisible ? 'layers.hide' : 'layers.show', { name })}
      onPress={onPress}
    />
  );
}
