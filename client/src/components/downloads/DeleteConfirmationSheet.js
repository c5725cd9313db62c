import PropTypes from 'prop-types';

import { useTranslation } from '../../hooks/useTranslation';
import { ConfirmationSheet } from '../common/ConfirmationSheet';

export function DeleteConfirmationSheet({ name, sizeBytes, ...sheetProps }) {
  const { t, formatSize } = useTranslation();
  return (
    <ConfirmationSheet
      title={t('download.deleteTitle', { name })}
      message={t('download.deleteMessage', { size: formatSize(sizeBytes) })}
      confirmLabel={t('common.delete')}
      {...sheetProps}
    />
  );
}

DeleteConfirmationSheet.propTypes = {
  name: PropTypes.string.isRequired,
  sizeBytes: PropTypes.number.isRequired,
};
