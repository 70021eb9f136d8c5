import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListingRow } from '../../components/cards';
import {
  Button,
  SectionHeader,
  SectionQueryView,
} from '../../components/common';
import { spacing } from '../../constants';
import { getPagedItems } from '../../store';

/** Most firms have no services, so this section has no skeleton and no empty state. */
export const FirmServices = ({ query }) => {
  const { t } = useTranslation();
  const services = getPagedItems(query.currentData);
  if (services.length === 0 && !query.isError) {
    return null;
  }

  return (
    <View>
      <SectionHeader title={t('firms.services')} style={styles.header} />
      <SectionQueryView query={query}>
        {() => (
          <View style={styles.rows}>
            {services.map(service => (
              <ListingRow key={service.id} listing={service} />
            ))}
            {query.hasNextPage && (
              <Button
                variant="text"
                label={t('firms.moreServices')}
                loading={query.isFetching}
                onPress={() => query.fetchNextPage()}
              />
            )}
          </View>
        )}
      </SectionQueryView>
    </View>
  );
};

const styles = StyleSheet.create({
  header: { marginTop: spacing.xs },
  rows: { gap: spacing.gridGap },
});
