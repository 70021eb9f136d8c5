import { useTranslation } from 'react-i18next';
import { StateView } from '../../components/common';

const ICONS = {
  all: 'layers-outline',
  published: 'storefront-outline',
  draft: 'file-edit-outline',
  hidden: 'shield-check-outline',
};

export const EmptyCatalogue = ({ tab, searchQuery, onClearSearch }) => {
  const { t } = useTranslation();

  return searchQuery ? (
    <StateView
      icon="magnify"
      title={t('common.form.noOptions', { query: searchQuery })}
      actionLabel={t('catalogue.clearSearch')}
      onAction={onClearSearch}
    />
  ) : (
    <StateView
      icon={ICONS[tab]}
      title={t(`catalogue.empty.${tab}.title`)}
      body={t(`catalogue.empty.${tab}.body`)}
    />
  );
};
