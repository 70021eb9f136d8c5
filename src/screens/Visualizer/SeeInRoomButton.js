import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/common';
import { colors } from '../../constants';
import { ROUTES } from '../../navigation/routes';

export const SeeInRoomButton = ({ listingId }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Chip
      selected
      aria-selected={undefined}
      icon="sofa"
      iconColor={colors.gold}
      label={t('visualizer.seeInRoom')}
      onPress={() => navigation.navigate(ROUTES.NewPreview, { listingId })}
    />
  );
};
