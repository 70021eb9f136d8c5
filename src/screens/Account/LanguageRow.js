import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { ListRow, Text } from '../../components/common';
import { OptionSheet } from '../../components/modals';
import { colors } from '../../constants';
import { languageSelected } from '../../features/preferences/preferencesSlice';
import { LANGUAGES } from '../../i18n';

export const LanguageRow = () => {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  // Each language is named in itself, so that its speakers can find it.
  const options = LANGUAGES.map(language => ({
    value: language,
    label: t('account.languageName', { lng: language }),
  }));

  return (
    <>
      <ListRow
        title={t('account.language')}
        icon="translate"
        trailing={
          <Text color={colors.textSecondary}>{t('account.languageName')}</Text>
        }
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        visible={isSheetOpen}
        title={t('account.language')}
        options={options}
        value={i18n.language}
        onSelect={language => dispatch(languageSelected(language))}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
};
