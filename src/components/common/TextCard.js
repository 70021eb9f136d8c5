import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../constants';
import { countCharacters } from '../../utils';
import { Card } from './Card';
import { Text } from './Text';
import { Touchable } from './Touchable';

const COLLAPSED_LINE_COUNT = 5;
const MAX_UNCOLLAPSED_CHARACTERS = 280;

/** A titled card of user-written text, collapsed when it is long. Renders nothing without `text`. */
export const TextCard = ({ title, text }) => {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (!text) {
    return null;
  }
  const isLong =
    countCharacters(text) > MAX_UNCOLLAPSED_CHARACTERS ||
    text.split('\n').length > COLLAPSED_LINE_COUNT;
  const toggleLabel = t(isExpanded ? 'listing.readLess' : 'listing.readMore');

  return (
    <Card style={styles.card}>
      <Text variant="label" role="heading">
        {title}
      </Text>
      <Text
        color={colors.textSecondary}
        numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
      >
        {text}
      </Text>
      {isLong && (
        <Touchable
          label={toggleLabel}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        >
          <Text variant="label" color={colors.primary}>
            {toggleLabel}
          </Text>
        </Touchable>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  toggle: { justifyContent: 'center', marginVertical: -spacing.md },
});
