import {formatRupees, isRequestOpen} from '@saakh/core';
import type {ServiceRequest} from '@saakh/core/api';
import type {FC} from 'react';

import {FigureBox} from '../../components/views/Figures';
import {useWording} from '../../providers/WordingProvider';

export const RequestFigures: FC<{request: ServiceRequest}> = ({request: {lastFour, reason, disputed, charge, status, promisedBy, reference}}) => {
  const {t, date, charge: describeCharge} = useWording();
  return (
    <FigureBox
      figures={[
        [t('common.card'), `•••• ${lastFour}`],
        disputed && [t('transaction.title'), `${disputed.merchant} · ${formatRupees(disputed.amount)}`],
        reason && [t('request.reason'), t(`reason.${reason}`)],
        disputed?.note && [t('request.yourNote'), disputed.note],
        [t('common.charge'), describeCharge(charge)],
        isRequestOpen(status) && promisedBy && [t('request.promisedBy'), date(promisedBy)],
      ]}
      total={[t('common.reference'), reference]}
    />
  );
};
