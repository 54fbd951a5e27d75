import type {FC, PropsWithChildren} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import styled from 'styled-components/native';

import {useLayout} from '../../hooks/useLayout';
import {surfaces} from '../../styles/colours';
import {FORM_WIDTH} from '../../styles/metrics';

export const Paper = styled.View`
  flex-shrink: 1;
  border-radius: 16px;
  background-color: ${surfaces.light};
`;

const Stage = styled.View<{$isCentred: boolean; $top: number; $bottom: number}>`
  flex: 1;
  align-items: center;
  justify-content: ${({$isCentred}) => ($isCentred ? 'center' : 'flex-end')};
  padding: ${({$top}) => $top + 24}px 6px ${({$bottom}) => $bottom + 6}px;
`;

const Scrim = styled.View`
  position: absolute;
  inset: 0;
  background-color: ${surfaces.scrim};
`;

const Slot = styled.View`
  flex-shrink: 1;
  width: 100%;
  max-width: ${FORM_WIDTH}px;
`;

export const Backdrop: FC<PropsWithChildren<{onDismiss: () => void}>> = ({onDismiss, children}) => {
  const {top, bottom} = useSafeAreaInsets();
  return (
    <Stage $isCentred={useLayout().isWide} $top={top} $bottom={bottom}>
      <Scrim
        aria-hidden
        onStartShouldSetResponder={() => true}
        onResponderRelease={event => {
          // Or a phone's browser would go on to click whatever lies underneath.
          event.preventDefault();
          onDismiss();
        }}
      />
      <Slot>{children}</Slot>
    </Stage>
  );
};
