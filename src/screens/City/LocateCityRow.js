import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Linking, StyleSheet } from 'react-native';
import { ListRow, Notice } from '../../components/common';
import { useDevice } from '../../components/providers/DeviceContext';
import { colors, spacing } from '../../constants';
import { locateCity } from '../../features/city/locateCity';

export const LocateCityRow = ({ onLocate }) => {
  const { t } = useTranslation();
  const { location } = useDevice();
  const [isLocating, setIsLocating] = useState(false);
  const [failure, setFailure] = useState(null);

  const handlePress = async () => {
    setIsLocating(true);
    const result = await locateCity(location);
    setIsLocating(false);
    setFailure(result.failure);
    if (result.city) {
      onLocate(result.city.id);
    }
  };

  return (
    <>
      <ListRow
        icon="crosshairs-gps"
        title={t(isLocating ? 'city.locating' : 'city.useLocation')}
        trailing={isLocating && <ActivityIndicator color={colors.primary} />}
        showChevron={false}
        disabled={isLocating}
        onPress={handlePress}
        style={styles.row}
      />
      {failure && (
        <Notice
          tone="amber"
          message={t(`city.location.${failure}`)}
          actionLabel={t('city.openSettings')}
          onAction={
            failure === 'blocked' ? () => Linking.openSettings() : undefined
          }
          style={styles.notice}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  row: { paddingHorizontal: 0 },
  notice: { marginBottom: spacing.md },
});
