import type {FC, PropsWithChildren} from 'react';
import {FlatList} from 'react-native';
import styled from 'styled-components/native';

import {ListIcon, SearchIcon} from '../../../assets/icons';
import {Stack} from '../../../components/containers/Layout';
import {PullToRefresh} from '../../../components/indicators/PullToRefresh';
import {Placard} from '../../../components/messages/Placard';
import {Stripe} from '../../../components/rows/List';
import {TransactionRow} from '../../../components/rows/TransactionRow';
import {useLayout} from '../../../hooks/useLayout';
import type {TransactionPages} from '../../../hooks/useTransactionPages';
import {useWording} from '../../../providers/WordingProvider';
import {GUTTER} from '../../../styles/metrics';
import {Unread} from '../../parts/Loaded';
import {MayBeOld} from '../../parts/MayBeOld';

const Bleed = styled.View<{$by: number}>`
  flex: 1;
  margin: 0 ${({$by}) => -$by}px;
`;

const Inset = styled(Stack)<{$by: number}>`
  padding: 8px ${({$by}) => $by}px;
`;

type Props = PropsWithChildren<{pages: TransactionPages; isPlainUnbilled: boolean; openId: string | undefined; onOpen: (txnId: string) => void}>;

/** Draws only the rows near the screen, and reads the next page as the end comes near. Its children scroll away above it. */
export const PagedList: FC<Props> = ({pages, isPlainUnbilled, openId, onOpen, children}) => {
  const {t} = useWording();
  const bleed = useLayout().isWide ? 0 : GUTTER;
  const nothing = isPlainUnbilled ? (
    <Placard icon={ListIcon} title={t('activity.noneUnbilled')} text={t('activity.noneUnbilledText')} />
  ) : (
    <Placard icon={SearchIcon} title={t('activity.noMatch')} text={t('activity.noMatchText')} />
  );
  return (
    <Bleed $by={bleed}>
      <FlatList
        data={pages.data?.transactions}
        extraData={openId}
        keyExtractor={({txnId}) => txnId}
        renderItem={({item, index}) => (
          <Stripe $isEven={index % 2 === 0}>
            <TransactionRow transaction={item} isCurrent={item.txnId === openId} onOpen={onOpen} />
          </Stripe>
        )}
        ListHeaderComponent={
          <Inset $by={bleed} $gap={8}>
            {children}
            <MayBeOld reply={pages.data} />
          </Inset>
        }
        ListEmptyComponent={<Inset $by={bleed}>{pages.data ? nothing : <Unread reading={pages} />}</Inset>}
        ListFooterComponent={<Inset $by={bleed}>{pages.data?.nextCursor && <Unread reading={pages} heights={[56]} />}</Inset>}
        refreshControl={<PullToRefresh reading={pages} />}
        initialNumToRender={12}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        automaticallyAdjustKeyboardInsets
        onEndReached={pages.readMore}
        onEndReachedThreshold={1}
      />
    </Bleed>
  );
};
