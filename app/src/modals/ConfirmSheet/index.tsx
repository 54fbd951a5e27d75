import type {FC} from 'react';
import styled from 'styled-components/native';

import {Button} from '../../components/buttons/Button';
import {Text} from '../../components/text/Text';
import {useWording} from '../../providers/WordingProvider';
import {Sheet} from '../Sheet';

const Buttons = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  gap: 12px;
`;

const Half = styled(Button)`
  flex-grow: 1;
  min-width: 45%;
  max-width: 100%;
`;

type Props = {
  title: string;
  text: string;
  /** What it costs, set apart from the text. */
  price?: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  /** What Escape, Back or a tap outside does, if not the same as Cancel. */
  onDismiss?: () => void;
};

export const ConfirmSheet: FC<Props> = ({title, text, price, confirmLabel, cancelLabel, onConfirm, onCancel, onDismiss = onCancel}) => {
  const {t} = useWording();
  return (
    <Sheet title={title} text={text} onDismiss={onDismiss}>
      {price && (
        <Text tone="onLight" strong>
          {price}
        </Text>
      )}
      <Buttons>
        <Half isOutline isOnLight label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
        <Half label={confirmLabel} onPress={onConfirm} />
      </Buttons>
    </Sheet>
  );
};
