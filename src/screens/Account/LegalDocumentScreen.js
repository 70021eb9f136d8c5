import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import {
  Button,
  Header,
  QueryView,
  Screen,
  ScreenScrollView,
  Skeleton,
  SkeletonGroup,
  Text,
} from '../../components/common';
import { showToast } from '../../components/modals';
import { spacing } from '../../constants';
import { useGetLegalDocumentQuery } from '../../store';

const SKELETON_SECTION_COUNT = 4;

const DocumentSkeleton = () => (
  <SkeletonGroup style={[styles.document, styles.skeleton]}>
    {Array.from({ length: SKELETON_SECTION_COUNT }, (_, index) => (
      <View key={index} style={styles.section}>
        <Skeleton width="45%" height={spacing.lg} />
        <Skeleton />
        <Skeleton />
        <Skeleton width="70%" />
      </View>
    ))}
  </SkeletonGroup>
);

const DocumentBody = ({ sections, contactEmail }) => {
  const { t } = useTranslation();
  const composeEmail = () =>
    Linking.openURL(`mailto:${contactEmail}`).catch(() =>
      showToast(t('account.noEmailApp', { email: contactEmail }), 'info'),
    );

  return (
    <ScreenScrollView contentContainerStyle={styles.document}>
      {sections.map(({ heading, paragraphs }) => (
        <View key={heading} style={styles.section}>
          <Text variant="subheading" role="heading">
            {heading}
          </Text>
          {paragraphs.map(paragraph => (
            <Text key={paragraph} selectable>
              {paragraph}
            </Text>
          ))}
        </View>
      ))}
      <Button
        variant="outline"
        icon="email-outline"
        label={contactEmail}
        onPress={composeEmail}
      />
    </ScreenScrollView>
  );
};

export const LegalDocumentScreen = ({ route }) => {
  const { t, i18n } = useTranslation();
  const { documentName } = route.params;
  const query = useGetLegalDocumentQuery({
    document: documentName,
    language: i18n.language,
  });

  return (
    <Screen
      light
      header={<Header title={t(`account.legal.${documentName}`)} />}
    >
      <QueryView query={query} skeleton={<DocumentSkeleton />}>
        {({ sections, contactEmail }) => (
          <DocumentBody sections={sections} contactEmail={contactEmail} />
        )}
      </QueryView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  document: { gap: spacing.xl },
  section: { gap: spacing.sm },
  skeleton: { padding: spacing.gutter },
});
