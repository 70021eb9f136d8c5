import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Grid, SectionHeader } from '../../components/common';
import { useListMyPreviewsQuery } from '../../features/previews/previewsApi';
import { ROUTES } from '../../navigation/routes';
import { PreviewCard } from './PreviewCard';

const RECENT_PREVIEW_COUNT = 4;

/** The way back to a preview that was left unsaved, pending or failed. */
export const RecentPreviews = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currentData } = useListMyPreviewsQuery({
    includeUnsaved: true,
    limit: RECENT_PREVIEW_COUNT,
  });

  return currentData?.items.length > 0 ? (
    <View>
      <SectionHeader title={t('visualizer.recent')} />
      <Grid>
        {currentData.items.map(preview => (
          <PreviewCard
            key={preview.id}
            preview={preview}
            onPress={() =>
              navigation.navigate(ROUTES.Preview, { previewId: preview.id })
            }
          />
        ))}
      </Grid>
    </View>
  ) : null;
};
