import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';

export const BackButton = ({ variant = 'header', onPress }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <IconButton
      icon="arrow-left"
      label={t('common.back')}
      variant={variant}
      onPress={onPress ?? (() => navigation.goBack())}
    />
  );
};
