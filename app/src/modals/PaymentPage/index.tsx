import type {Checkout} from '@saakh/core/api';
import {type FC, useEffect, useState} from 'react';
import {BackHandler, Keyboard, Linking, StyleSheet} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {SafeAreaView} from 'react-native-safe-area-context';
import {WebView} from 'react-native-webview';
import styled from 'styled-components/native';

import {CircleAlertIcon, LockIcon, XIcon} from '../../assets/icons';
import {Button} from '../../components/buttons/Button';
import {IconButton} from '../../components/buttons/TextButton';
import {Fill, Ground, Row} from '../../components/containers/Layout';
import {Placard} from '../../components/messages/Placard';
import {toast} from '../../components/messages/Toasts';
import {Heading, Text} from '../../components/text/Text';
import {Glyph} from '../../components/views/Glyph';
import {useWording} from '../../providers/WordingProvider';
import {useAppStore, useStored} from '../../store';
import {paymentPageClosed} from '../../store/checkout.slice';
import {surfaces} from '../../styles/colours';
import {GUTTER} from '../../styles/metrics';
import {ConfirmSheet} from '../ConfirmSheet';

const Cover = styled(SafeAreaView)`
  background-color: ${surfaces.page};
`;

const Bar = styled(Row)`
  padding: 4px 8px 4px ${GUTTER}px;
`;

const AboveKeyboard = styled(KeyboardAvoidingView)`
  flex: 1;
`;

const Failure = styled(Ground)`
  padding: ${GUTTER}px;
`;

/** Android's `intent://pay#Intent;scheme=upi;end` stands for `upi://pay`, which is the form that `Linking` can open. */
const appLinkOf = (url: string): string => url.replace(/^intent:(.*)#Intent;(?:.*;)?scheme=([^;]+);.*$/, '$2:$1');

const OpenPage: FC<NonNullable<Checkout['page']>> = ({url, returnUrl}) => {
  const {t} = useWording();
  const {dispatch} = useAppStore();
  const [isLeaving, setIsLeaving] = useState(false);
  const [shownUrl, setShownUrl] = useState(url);
  const close = (): void => void dispatch(paymentPageClosed());
  const isSignedIn = useStored(state => state.session.live !== null);

  // Back goes to the newest listener, and the tree underneath adds one of its own when the session ends.
  useEffect(() => {
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      setIsLeaving(true);
      return true;
    });
    return () => back.remove();
  }, [isSignedIn]);
  useEffect(() => Keyboard.dismiss(), []);

  const staysInside = (request: {url: string}): boolean => {
    if (/^(https?|about|data|blob):/.test(request.url)) return true;
    Linking.openURL(appLinkOf(request.url)).catch(() => toast({text: t('paymentPage.noApp'), isBad: true}));
    return false;
  };

  return (
    <Cover style={StyleSheet.absoluteFill}>
      <Bar>
        <Glyph icon={LockIcon} tone="muted" />
        <Fill>
          <Heading size={14}>{t('paymentPage.title')}</Heading>
          <Text size={12} tone="muted">
            {shownUrl.split('/')[2]}
          </Text>
        </Fill>
        <IconButton icon={XIcon} label={t('paymentPage.close')} onPress={() => setIsLeaving(true)} />
      </Bar>
      <AboveKeyboard behavior="padding">
        <WebView
          source={{uri: url}}
          incognito
          startInLoadingState
          originWhitelist={['*']}
          onShouldStartLoadWithRequest={staysInside}
          // The return is watched for here, since Android does not ask before a POST.
          onNavigationStateChange={page => (page.url.startsWith(returnUrl) ? close() : setShownUrl(page.url))}
          onContentProcessDidTerminate={close}
          onRenderProcessGone={close}
          renderError={() => (
            <Failure style={StyleSheet.absoluteFill}>
              <Placard icon={CircleAlertIcon} tone="bad" title={t('paymentPage.failed')} text={t('paymentPage.failedText')}>
                <Button label={t('payment.checkStatus')} onPress={close} />
              </Placard>
            </Failure>
          )}
        />
      </AboveKeyboard>
      {isLeaving && (
        <ConfirmSheet
          title={t('paymentPage.leaveTitle')}
          text={t('paymentPage.leaveText')}
          confirmLabel={t('paymentPage.leave')}
          cancelLabel={t('paymentPage.stay')}
          onConfirm={close}
          onCancel={() => setIsLeaving(false)}
        />
      )}
    </Cover>
  );
};

/** The gateway's page. It sits above both navigation trees, so that a slow bank outlasts the session undisturbed. */
export const PaymentPage: FC = () => {
  const page = useStored(state => state.checkout?.page);
  return page && <OpenPage {...page} />;
};
