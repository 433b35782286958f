import type { IconName } from '@/components/shared/Icon';
import type { FieldType } from '@/domain/forms/types';

export const FIELD_TYPE_ICONS: Record<FieldType, IconName> = {
  text: 'format-text',
  number: 'numeric',
  choice: 'format-list-bulleted',
  multipleChoice: 'checkbox-multiple-marked-outline',
  boolean: 'toggle-switch-outline',
  date: 'calendar',
  photo: 'camera-outline',
  sketch: 'draw',
  barcode: 'barcode-scan',
};
