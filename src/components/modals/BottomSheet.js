import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../../constants';
import { Footer } from '../common/Footer';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { ModalOverlay } from './ModalOverlay';

/**
 * A sheet with a title, scrolling content and a fixed `footer`. `fullHeight` fills the
 * screen and leaves scrolling to the children, for a virtualised list.
 */
export const BottomSheet = ({
  visible,
  title,
  onClose,
  footer,
  fullHeight = false,
  contentStyle,
  children,
}) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <ModalOverlay
      visible={visible}
      onClose={onClose}
      style={[styles.layer, { paddingTop: insets.top + spacing.xl }]}
    >
      <View
        style={[
          styles.sheet,
          fullHeight && styles.fill,
          { paddingBottom: insets.bottom },
        ]}
      >
        <View style={styles.header}>
          <Text variant="heading" role="heading" style={styles.fill}>
            {title}
          </Text>
          <IconButton
            icon="close"
            label={t('common.close')}
            color={colors.text}
            onPress={onClose}
          />
        </View>
        {fullHeight ? (
          <View style={styles.fill}>{children}</View>
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, contentStyle]}
          >
            {children}
          </ScrollView>
        )}
        {footer && <Footer>{footer}</Footer>}
      </View>
    </ModalOverlay>
  );
};

const styles = StyleSheet.create({
  layer: { justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.gutter,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
  },
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.lg,
  },
});
