import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants';
import { Card } from './Card';
import { Divider } from './Divider';
import { Icon } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `leading` replaces the icon circle. A row with `onPress` is a control labelled by `title`. */
export const ListRow = ({
  title,
  maxTitleLines,
  subtitle,
  icon,
  leading,
  trailing,
  destructive = false,
  showChevron = true,
  onPress,
  style,
  ...props
}) => {
  const content = (
    <>
      {leading ??
        (icon && (
          <IconCircle icon={icon} tone={destructive ? 'red' : 'teal'} />
        ))}
      <View style={styles.text}>
        <Text
          variant="label"
          color={destructive ? colors.error : colors.text}
          numberOfLines={maxTitleLines}
        >
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color={colors.textSecondary}>
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
      {onPress && showChevron && (
        <Icon name="chevron-right" color={colors.text} />
      )}
    </>
  );

  return onPress ? (
    <Touchable
      label={title}
      accessibilityHint={subtitle}
      onPress={onPress}
      style={[styles.row, style]}
      {...props}
    >
      {content}
    </Touchable>
  ) : (
    <View style={[styles.row, style]} {...props}>
      {content}
    </View>
  );
};

/** A card of rows with dividers between them. */
export const ListGroup = ({ style, children }) => (
  <Card padded={false} style={style}>
    {Children.toArray(children).map((child, index) => (
      <Fragment key={child.key}>
        {index > 0 && <Divider />}
        {child}
      </Fragment>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  text: { flex: 1, gap: spacing.xxs },
});
