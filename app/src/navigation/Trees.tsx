import {type FC, lazy, Suspense, useEffect, useRef} from 'react';

import {Ground} from '../components/containers/Layout';
import {Launching} from '../components/views/Launching';
import {useCatchUp} from '../handlers/useCatchUp';
import {useStored} from '../store';
import {Frame} from './Frame';
import {SignedOutStack} from './SignedOutStack';

// The web build's one split: all that comes after sign-in loads while the password is being typed.
const loadSignedIn = (): Promise<{default: FC<{takeWantedPath: () => string | undefined}>}> => import('./SignedInTabs');
const SignedInTabs = lazy(loadSignedIn);

export const Trees: FC = () => {
  const isSignedIn = useStored(state => state.session.live !== null);
  const isUnderPaymentPage = useStored(state => Boolean(state.checkout?.page));
  const wantedPath = useRef<string>(undefined);
  useCatchUp();
  useEffect(() => void loadSignedIn().catch(() => undefined), []);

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
