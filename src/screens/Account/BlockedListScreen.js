import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Card,
  Header,
  ListRow,
  PagedList,
  Screen,
  StateView,
} from '../../components/common';
import { UnblockButton } from '../../components/trust';
import { formatPhoneNumber } from '../../features/auth/phone';
import { useGetBlockPagesInfiniteQuery } from '../../features/blocks/blocksApi';
import { formatDate, joinDetails } from '../../utils';

const BlockCard = ({ block }) => {
  const { t } = useTranslation();

  return (
    <Card padded={false}>
      <ListRow
        leading={<Avatar name={block.name} />}
        title={block.name ?? formatPhoneNumber(block.buyerPhone)}
        maxTitleLines={3}
        subtitle={joinDetails([
          t(
            block.initiator === 'firm'
              ? 'trust.blockedList.buyer'
              : 'trust.blockedList.firm',
          ),
          formatDate(block.createdAt),
        ])}
        trailing={<UnblockButton blockId={block.id} />}
      />
    </Card>
  );
};

export const BlockedListScreen = () => {
  const { t } = useTranslation();
  const query = useGetBlockPagesInfiniteQuery({});

  return (
    <Screen header={<Header title={t('trust.blockedList.title')} />}>
      <PagedList
        query={query}
        renderItem={({ item }) => <BlockCard block={item} />}
        empty={
          <StateView
            icon="cancel"
            title={t('trust.blockedList.emptyTitle')}
            body={t('trust.blockedList.emptyBody')}
          />
        }
      />
    </Screen>
  );
};
