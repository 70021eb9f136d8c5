import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProductGrid, ProductGridSkeleton } from '../../components/cards';
import { SectionHeader, SectionQueryView } from '../../components/common';
import { spacing } from '../../constants';

const MAX_PRODUCT_COUNT = 6;

export const SimilarProducts = ({ query }) => {
  const { t } = useTranslation();
  if (query.currentData?.items.length === 0) {
    return null;
  }

  return (
    <View style={styles.section}>
      <SectionHeader title={t('listing.similar')} />
      <SectionQueryView
        query={query}
        skeleton={<ProductGridSkeleton cardCount={2} />}
      >
        {({ items }) => (
          <ProductGrid listings={items.slice(0, MAX_PRODUCT_COUNT)} />
        )}
      </SectionQueryView>
    </View>
  );
};

const styles = StyleSheet.create({
  section: {
    marginTop: -spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.lg,
  },
});
