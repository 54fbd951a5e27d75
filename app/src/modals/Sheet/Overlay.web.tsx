import type {FC} from 'react';
import {Modal} from 'react-native';

import type {OverlayProps} from './Overlay';
import {Backdrop, Paper} from './Paper';

/** In a browser a sheet is a dialog, which holds the focus and closes on Escape. */
export const Overlay: FC<OverlayProps> = ({title, header, onDismiss, children}) => (
  <Modal transparent aria-label={title} onRequestClose={onDismiss}>
    <Backdrop onDismiss={onDismiss}>
      <Paper>
        {header}
        {children}
      </Paper>
    </Backdrop>
  </Modal>
);
