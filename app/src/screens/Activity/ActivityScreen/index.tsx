import {CATEGORIES, describeCall} from '@saakh/core';
import {type FC, useCallback, useState} from 'react';
import {ScrollView} from 'react-native';
import styled from 'styled-components/native';
import {useDebounce} from 'use-debounce';

import {Filters} from './Filters';
import {PagedList} from './PagedList';
import {ChartColumnIcon, DownloadIcon, ReceiptTextIcon} from '../../../assets/icons';
import {Fill} from '../../../components/containers/Layout';
import {Placard} from '../../../components/messages/Placard';
import {useAction} from '../../../hooks/useAction';
import {useDownload} from '../../../hooks/useDownload';
import {useLayout} from '../../../hooks/useLayout';
import {useTransactionPages} from '../../../hooks/useTransactionPages';
import {type RouteProps, useStack} from '../../../navigation/routes';
import {useWording} from '../../../providers/WordingProvider';
import {useStored} from '../../../store';
import {HeaderButton} from '../../parts/Header';
import {Screen} from '../../parts/Screen';
import {TransactionPane} from '../TransactionScreen';

const Panes = styled.View`
  flex: 1;
  flex-direction: row;
  gap: 32px;
`;

const Aside = styled.View`
  width: 38%;
`;

export const ActivityScreen: FC<RouteProps<'Start'>> = ({route: {params}}) => {
  const {t} = useWording();
  const {isWide} = useLayout();
  const {navigate, setParams} = useStack();
  const download = useDownload();
  const cardId = useStored(state => state.session.live?.cardId);
  const [typed, setTyped] = useState('');
  const [search] = useDebounce(typed.trim(), 250);

  // The tab opens on what is unbilled, and a search looks everywhere unless a cycle has been chosen.
  const cycle = params?.cycle?.match(/^(all|unbilled|\d{4}-(0[1-9]|1[0-2]))$/)?.[0] ?? (search ? 'all' : 'unbilled');
  const category = CATEGORIES.find(each => each === params?.category);
  const filters = {search: search || undefined, category, cycle: cycle === 'all' ? undefined : cycle};
  const isPlainUnbilled = cycle === 'unbilled' && !search && !category;
  const pages = useTransactionPages(isPlainUnbilled ? 'GET /transactions/unbilled' : 'GET /transactions', isPlainUnbilled ? {} : filters);

  const open = useCallback((txnId: string) => (isWide ? setParams({open: txnId}) : navigate('Transaction', {txnId})), [isWide, navigate, setParams]);
  const exportList = useAction(async () => {
    const {url} = describeCall('GET /transactions/export', {cardId, ...filters});
    await (await download({url, fileName: `Saakh-transactions-${cycle}.csv`, mimeType: 'text/csv'})).offer();
  });

  const tools = (
    <>
      <HeaderButton icon={ChartColumnIcon} label={t('spending.title')} onPress={() => navigate('Spending')} />
      <HeaderButton icon={DownloadIcon} isBusy={exportList.isBusy} label={t('activity.export')} onPress={exportList.run} />
    </>
  );
  return (
    <Screen isBroad isFixed title={t('tabs.Activity')} reading={pages} trailing={tools}>
      <Panes>
        <Fill>
          <PagedList pages={pages} isPlainUnbilled={isPlainUnbilled} openId={isWide ? params?.open : undefined} onOpen={open}>
            <Filters search={typed} cycle={cycle} category={category} onSearch={setTyped} onFilter={setParams} />
          </PagedList>
        </Fill>
        {isWide && (
          <Aside role="region" aria-label={t('transaction.title')}>
            <ScrollView>
              {params?.open ? (
                <TransactionPane key={params.open} txnId={params.open} />
              ) : (
                <Placard icon={ReceiptTextIcon} tone="muted" title={t('activity.choose')} />
              )}
            </ScrollView>
          </Aside>
        )}
      </Panes>
    </Screen>
  );
};
