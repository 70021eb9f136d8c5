import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { colors } from '../../constants';
import {
  selectIsShortlisted,
  toggleShortlist,
} from '../../features/shortlist/toggleShortlist';
import { IconButton } from '../common';

/** A floating heart for a product. `listing` is an item of GET /listings or a listing's detail. */
export const ShortlistButton = ({ listing, style }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isSaved = useSelector(state => selectIsShortlisted(state, listing.id));

  return listing.kind === 'product' ? (
    <IconButton
      variant="floating"
      icon={isSaved ? 'heart' : 'heart-outline'}
      color={isSaved ? colors.error : colors.primary}
      label={t(isSaved ? 'shortlist.remove' : 'shortlist.add')}
      accessibilityHint={listing.title}
      onPress={() => dispatch(toggleShortlist(listing))}
      style={style}
    />
  ) : null;
};
