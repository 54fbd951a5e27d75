import type {FC} from 'react';
import styled from 'styled-components/native';

import {Mark} from '../../brand/Mark';
import {Ground} from '../../containers/Layout';

const Centre = styled(Ground)`
  align-items: center;
  justify-content: center;
`;

/** The same picture as the splash screen and the page's HTML, so that nothing jumps while the app loads. */
export const Launching: FC = () => (
  <Centre>
    <Mark size={96} />
  </Centre>
);
