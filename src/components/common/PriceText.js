import { useTranslation } from 'react-i18next';
import { colors } from '../../constants';
import { formatPriceRange, formatPriceUnit } from '../../utils';
import { Text } from './Text';

const preventWrapping = text => text.replace(/ /g, '\u00A0');

/** A bold price range followed by its unit and an optional `suffix` in small grey text. */
export const PriceText = ({
  priceMin,
  priceMax,
  priceUnit,
  suffix,
  variant = 'subheading',
}) => {
  const { t } = useTranslation();
  const range = formatPriceRange(priceMin, priceMax);
  const details = [
    range && priceUnit && preventWrapping(formatPriceUnit(priceUnit)),
    suffix,
  ]
    .filter(Boolean)
    .join(' ');

  return (
    <Text
      variant={range ? variant : 'label'}
      weight="bold"
      color={colors.primary}
    >
      {range ?? t('common.priceOnRequest')}
      {details !== '' && (
        <Text
          variant="caption"
          color={colors.textSecondary}
        >{` ${details}`}</Text>
      )}
    </Text>
  );
};
