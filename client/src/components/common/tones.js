import { colors } from '../../theme';

/** Foreground and background pairs shared by chips and banners. */
export const TONES = {
  neutral: { color: colors.text, backgroundColor: colors.surfaceMuted },
  primary: { color: colors.primary, backgroundColor: colors.primaryTint },
  success: { color: colors.success, backgroundColor: colors.successTint },
  warning: { color: colors.warning, backgroundColor: colors.warningTint },
  error: { color: colors.error, backgroundColor: colors.errorTint },
};
