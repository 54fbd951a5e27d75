import {type FC, useEffect} from 'react';

import {useTicking} from '../../hooks/useTicking';
import {useWording} from '../../providers/WordingProvider';
import {paymentWindow} from '../../services/paymentWindow.web';
import {useAppStore, useStored} from '../../store';
import {paymentPageClosed} from '../../store/checkout.slice';
import {ConfirmSheet} from '../ConfirmSheet';

const OpenPage: FC<{url: string}> = ({url}) => {
  const {t} = useWording();
  const {dispatch} = useAppStore();
  // Another site's window sends no event when it closes.
  const state = useTicking(paymentWindow.state);

  useEffect(() => {
    if (state === 'open') paymentWindow.show(url);
    if (state === 'closed') dispatch(paymentPageClosed());
  }, [state, url, dispatch]);

  const leave = (): void => {
    paymentWindow.close();
    dispatch(paymentPageClosed());
  };

  return (
    <ConfirmSheet
      title={t('paymentPage.title')}
      text={t(state === 'blocked' ? 'paymentPage.blocked' : 'paymentPage.inWindow')}
      confirmLabel={t('paymentPage.showWindow')}
      cancelLabel={t('paymentPage.leave')}
      onConfirm={paymentWindow.reserve}
      onCancel={leave}
      // A stray click must not close a page that the payer is halfway through.
      onDismiss={paymentWindow.reserve}
    />
  );
};

/** Watches the gateway's window. It sits above both navigation trees, so that a slow bank outlasts the session undisturbed. */
export const PaymentPage: FC = () => {
  const page = useStored(state => state.checkout?.page);
  return page && <OpenPage url={page.url} />;
};
