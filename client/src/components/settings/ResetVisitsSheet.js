import { useTranslation } from '../../hooks/useTranslation';
import { ConfirmationSheet } from '../common/ConfirmationSheet';

export function ResetVisitsSheet(sheetProps) {
  const { t } = useTranslation();
  return (
    <ConfirmationSheet
      title={t('settings.resetTitle')}
      message={t('settings.resetMessage')}
      confirmLabel={t('settings.resetConfirm')}
      {...sheetProps}
    />
  );
}
