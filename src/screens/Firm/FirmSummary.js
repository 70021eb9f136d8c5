import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { VerifiedChip } from '../../components/cards';
import { Avatar, DetailTable, Text, TextCard } from '../../components/common';
import { BottomSheet } from '../../components/modals';
import { colors, radii, sizes, spacing } from '../../constants';
import {
  findCity,
  getCityName,
  getStateOptions,
} from '../../features/city/cities';
import { useCityId } from '../../features/city/useCityId';
import { countCharacters, formatDate, joinDetails } from '../../utils';

const MAX_LARGE_NAME_LENGTH = 40;
const MAX_LISTED_STATES = 3;

/** Lists a few states. A longer list is shortened to the buyer's state, or its first, and a count. */
const formatDeliveryStates = (stateCodes, buyerStateCode, t) => {
  if (stateCodes.length <= MAX_LISTED_STATES) {
    return stateCodes.map(code => t(`enums.state.${code}`)).join(', ');
  }
  const namedCode = stateCodes.includes(buyerStateCode)
    ? buyerStateCode
    : stateCodes[0];
  return t('firms.stateCountIncluding', {
    state: t(`enums.state.${namedCode}`),
    stateCount: stateCodes.length - 1,
  });
};

export const FirmSummary = ({ firm }) => {
  const { t } = useTranslation();
  const buyerStateCode = findCity(useCityId())?.stateCode;
  const [isStateListOpen, setIsStateListOpen] = useState(false);
  const isStateListLong = firm.deliveryStates.length > MAX_LISTED_STATES;
  const rows = [
    { label: t('firms.gstin'), value: firm.gstin },
    {
      label: t('firms.address'),
      value: `${firm.addressLine}, ${getCityName(firm.city)}`,
    },
    {
      label: t('firms.deliversTo'),
      value: formatDeliveryStates(firm.deliveryStates, buyerStateCode, t),
      onPress: isStateListLong ? () => setIsStateListOpen(true) : undefined,
    },
    { label: t('firms.verifiedOn'), value: formatDate(firm.verifiedAt) },
  ];

  return (
    <View style={styles.summary}>
      <View style={styles.identity}>
        <Avatar name={firm.name} url={firm.logoUrl} size={sizes.thumbnail} />
        <View style={styles.text}>
          <Text
            variant={
              countCharacters(firm.name) > MAX_LARGE_NAME_LENGTH
                ? 'label'
                : 'heading'
            }
            role="heading"
            color={colors.textOnPrimary}
          >
            {firm.name}
          </Text>
          <Text variant="caption" color={colors.primaryTint}>
            {joinDetails([
              t(`enums.firmType.${firm.type}`),
              getCityName(firm.city),
            ])}
          </Text>
          <VerifiedChip style={styles.chip} />
        </View>
      </View>
      <TextCard title={t('firms.about')} text={firm.about} />
      <DetailTable rows={rows} />
      <BottomSheet
        visible={isStateListOpen}
        title={t('firms.deliversTo')}
        onClose={() => setIsStateListOpen(false)}
      >
        {getStateOptions()
          .filter(({ value }) => firm.deliveryStates.includes(value))
          .map(({ value, label }) => (
            <Text key={value}>{label}</Text>
          ))}
      </BottomSheet>
    </View>
  );
};

const styles = StyleSheet.create({
  summary: { gap: spacing.gridGap },
  identity: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.banner,
    backgroundColor: colors.primary,
  },
  text: { flex: 1, gap: spacing.xs },
  chip: { alignSelf: 'flex-start', marginTop: spacing.xxs },
});
