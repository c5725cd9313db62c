import { useNavigation } from '@react-navigation/native';

import { useTranslation } from '../../hooks/useTranslation';
import { IconButton } from './IconButton';

export function BackButton(iconButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="chevron-back"
      label={t('common.back')}
      onPress={() => navigation.goBack()}
      {...iconButtonProps}
    />
  );
}
