import type {FC} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig} from 'react-native-toast-message';
import styled from 'styled-components/native';

import {CircleAlertIcon, CircleCheckIcon, XIcon} from '../../../assets/icons';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useWording} from '../../../providers/WordingProvider';
import {surfaces} from '../../../styles/colours';
import {FORM_WIDTH, RADIUS} from '../../../styles/metrics';
import {IconButton, TextButton} from '../../buttons/TextButton';
import {Fill, Row} from '../../containers/Layout';
import {Text} from '../../text/Text';
import {Glyph} from '../../views/Glyph';

type Message = {text: string; isBad?: boolean; retry?: () => void};

let showing: Message | undefined;

export const isToastShowing = (): boolean => showing !== undefined;

/** One with Retry stays until it is answered or the screen changes. */
export const toast = (message: Message): void => {
  showing = message;
  Toast.show({props: message, autoHide: !message.retry, visibilityTime: 6000});
};

export const dismissToast = (): void => Toast.hide();

/** A failure belongs to the screen that it happened on. Good news may follow the user to the next. */
export const dismissFailure = (): void => {
  if (showing?.isBad) dismissToast();
};

const noteHidden = (): void => {
  showing = undefined;
};

const Slip = styled(Row)`
  width: 96%;
  max-width: ${FORM_WIDTH}px;
  padding: 6px 4px 6px 16px;
  border-radius: ${RADIUS}px;
  background-color: ${surfaces.light};
`;

const MessageSlip: FC<Message> = ({text, isBad, retry}) => {
  const {t} = useWording();
  useAnnouncement(text);
  const tryAgain = (): void => {
    dismissToast();
    retry?.();
  };
  return (
    <Slip role="alert" $gap={8}>
      <Glyph icon={isBad ? CircleAlertIcon : CircleCheckIcon} tone="onLight" />
      <Fill>
        <Text tone="onLight">{text}</Text>
      </Fill>
      {retry && <TextButton isCentred tone="linkOnLight" label={t('common.retry')} onPress={tryAgain} />}
      <IconButton icon={XIcon} tone="onLight" label={t('common.dismiss')} onPress={dismissToast} />
    </Slip>
  );
};

// A hidden toast is only moved off screen, where the keyboard and screen readers would still find it.
const KINDS: ToastConfig = {message: ({isVisible, props}) => isVisible && <MessageSlip {...props} />};

/** Clear of the tab bar and of a pinned button. */
const RAISE = 84;

export const Toasts: FC = () => (
  <Toast config={KINDS} type="message" position="bottom" bottomOffset={useSafeAreaInsets().bottom + RAISE} swipeable={false} onHide={noteHidden} />
);
