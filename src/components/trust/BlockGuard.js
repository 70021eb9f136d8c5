import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFirmBlock } from '../../features/blocks/useFirmBlock';
import { ListRow } from '../common';
import { UnblockButton } from './UnblockButton';

/** Replaces `children`, the ways to contact a firm, while the user has blocked it. */
export const BlockGuard = ({ firmId, children }) => {
  const { t } = useTranslation();
  const block = useFirmBlock(firmId);

  return block ? (
    <ListRow
      icon="cancel"
      destructive
      title={t('trust.firmBlocked')}
      trailing={<UnblockButton blockId={block.id} />}
      style={styles.row}
    />
  ) : (
    children
  );
};

const styles = StyleSheet.create({
  row: { padding: 0 },
});
