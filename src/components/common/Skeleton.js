import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../constants';
import { Card } from './Card';

/** One grey block in the shape of content that is loading. */
export const Skeleton = ({
  width = '100%',
  height = spacing.md,
  radius = radii.thumbnail,
  style,
}) => (
  <View
    style={[styles.block, { width, height, borderRadius: radius }, style]}
  />
);

/** Announces its skeletons to screen readers as one loading indicator. */
export const SkeletonGroup = ({ style, children }) => {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={style}
    >
      {children}
    </View>
  );
};

/** The skeleton of a list of cards that each have a thumbnail and text. */
export const RowsSkeleton = ({ rowCount = 6, style }) => (
  <SkeletonGroup style={[styles.rows, style]}>
    {Array.from({ length: rowCount }, (_, index) => (
      <Card key={index} style={styles.row}>
        <Skeleton width={sizes.thumbnail} height={sizes.thumbnail} />
        <View style={styles.lines}>
          <Skeleton width="75%" />
          <Skeleton width="50%" />
          <Skeleton width="35%" />
        </View>
      </Card>
    ))}
  </SkeletonGroup>
);

const styles = StyleSheet.create({
  block: { backgroundColor: colors.skeleton },
  rows: { gap: spacing.gridGap },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
