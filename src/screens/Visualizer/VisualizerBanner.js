import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import bannerImage from '../../assets/images/visualizer_banner.jpg';
import { Icon, Text, Touchable } from '../../components/common';
import { colors, radii, sizes, spacing } from '../../constants';
import { ROUTES } from '../../navigation/routes';

const MIN_HEIGHT = 164;
const OPACITY_BY_OFFSET = [
  [0, 1],
  [0.34, 0.92],
  [0.52, 0.55],
  [0.78, 0],
];

export const VisualizerBanner = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Touchable
      label={t('visualizer.title')}
      accessibilityHint={t('visualizer.banner')}
      onPress={() => navigation.navigate(ROUTES.Visualize)}
      style={styles.banner}
    >
      <View style={StyleSheet.absoluteFill}>
        <Image source={bannerImage} style={styles.image} />
        <Svg
          width="100%"
          height="100%"
          style={StyleSheet.absoluteFill}
          aria-hidden
        >
          <Defs>
            <LinearGradient id="bannerShade" x1="0" y1="0" x2="1" y2="0">
              {OPACITY_BY_OFFSET.map(([offset, opacity]) => (
                <Stop
                  key={offset}
                  offset={offset}
                  stopColor={colors.primaryDark}
                  stopOpacity={opacity}
                />
              ))}
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill="url(#bannerShade)" />
        </Svg>
      </View>
      <View style={styles.content}>
        <Text variant="title" color={colors.textOnPrimary} style={styles.title}>
          {t('visualizer.banner')}
        </Text>
        <View style={styles.pill}>
          <Text variant="label" color={colors.primaryDark}>
            {t('visualizer.title')}
          </Text>
          <Icon name="arrow-right" size="sm" color={colors.primaryDark} />
        </View>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  banner: {
    borderRadius: radii.banner,
    overflow: 'hidden',
    backgroundColor: colors.primaryDark,
  },
  image: { width: '100%', height: '100%' },
  content: {
    minHeight: MIN_HEIGHT,
    justifyContent: 'space-between',
    alignItems: 'flex-start',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  title: { maxWidth: '56%' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.chip,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.gold,
  },
});
