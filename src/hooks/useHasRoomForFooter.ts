import { useIsKeyboardVisible } from './useIsKeyboardVisible';
import { useIsLandscapePhone } from './useIsLandscapePhone';

/** False on a phone in landscape while the keyboard is open: a footer would hide the edited field. */
export function useHasRoomForFooter(): boolean {
  const isLandscapePhone = useIsLandscapePhone();
  const isKeyboardVisible = useIsKeyboardVisible();
  return !(isLandscapePhone && isKeyboardVisible);
}
