import {canPay} from '@saakh/core';
import type {FC} from 'react';

import {PayForm} from './PayForm';
import {together, useRead} from '../../../hooks/useRead';
import {useSummary} from '../../../hooks/useSummary';
import {useWording} from '../../../providers/WordingProvider';
import {DuesNotices, StatusNotices} from '../../parts/CardNotices';
import {Loaded} from '../../parts/Loaded';
import {Screen} from '../../parts/Screen';

export const PayScreen: FC = () => {
  const {t} = useWording();
  const reading = together(useSummary({followsPayments: true}), useRead('GET /payments/options'));
  return (
    <Loaded title={t('pay.title')} reading={reading}>
      {([summary, options]) =>
        canPay(summary.status, summary) && !summary.openPayment ? (
          <PayForm summary={summary} options={options} />
        ) : (
          <Screen title={t('pay.title')} subtitle={summary.openPayment ? t('pay.oneAtATime') : undefined} reading={reading}>
            <DuesNotices summary={summary} />
            {summary.status === 'closed' && <StatusNotices summary={summary} />}
          </Screen>
        )
      }
    </Loaded>
  );
};
