import {type FC, Suspense, useEffect, useRef} from 'react';

import {Ground} from '../components/containers/Layout';
import {Launching} from '../components/views/Launching';
import {useBankDetails} from '../handlers/useBankDetails';
import {useStored} from '../store';
import {deferred, loadAfterWelcome} from './deferred';
import {Frame} from './Frame';
import {SignedOutStack} from './SignedOutStack';

const SignedInTabs = deferred('SignedInTabs');

export const Trees: FC = () => {
  const isSignedIn = useStored(state => state.session.live !== null);
  const isUnderPaymentPage = useStored(state => Boolean(state.checkout?.page));
  const wantedPath = useRef<string>(undefined);
  useBankDetails();
  // Fetched while Welcome is being read.
  useEffect(() => void loadAfterWelcome().catch(() => undefined), []);

  const takeWantedPath = (): string | undefined => {
    const path = wantedPath.current;
    wantedPath.current = undefined;
    return path;
  };

  return (
    <Ground accessibilityElementsHidden={isUnderPaymentPage} importantForAccessibility={isUnderPaymentPage ? 'no-hide-descendants' : 'auto'}>
      <Frame>
        <Suspense fallback={<Launching />}>
          {isSignedIn ? <SignedInTabs takeWantedPath={takeWantedPath} /> : <SignedOutStack onPathWanted={path => (wantedPath.current = path)} />}
        </Suspense>
      </Frame>
    </Ground>
  );
};
