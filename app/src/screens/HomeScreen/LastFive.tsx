import type {FC} from 'react';
import {View} from 'react-native';

import {ListIcon} from '../../assets/icons';
import {TextButton} from '../../components/buttons/TextButton';
import {Spread} from '../../components/containers/Layout';
import {Placard} from '../../components/messages/Placard';
import {List} from '../../components/rows/List';
import {TransactionRow} from '../../components/rows/TransactionRow';
import {Heading} from '../../components/text/Text';
import {useTransactionPages} from '../../hooks/useTransactionPages';
import {useOpenTab, useStack} from '../../navigation/routes';
import {useWording} from '../../providers/WordingProvider';
import {Unread} from '../parts/Loaded';

export const LastFive: FC = () => {
  const {t} = useWording();
  const [{navigate}, openTab] = [useStack(), useOpenTab()];
  const reading = useTransactionPages('GET /transactions', {limit: 5});
  const transactions = reading.data?.transactions;
  return (
    <View role="region" aria-label={t('home.lastFive')}>
      <Spread>
        <Heading>{t('home.lastFive')}</Heading>
        <TextButton needsNetwork label={t('home.seeAll')} onPress={() => openTab('Activity', {cycle: 'all'})} />
      </Spread>
      {!transactions && <Unread reading={reading} />}
      {transactions?.length === 0 && <Placard icon={ListIcon} title={t('activity.none')} text={t('activity.noneText')} />}
      {!!transactions?.length && (
        <List>
          {transactions.map(transaction => (
            <TransactionRow key={transaction.txnId} transaction={transaction} onOpen={txnId => navigate('Transaction', {txnId})} />
          ))}
        </List>
      )}
    </View>
  );
};
