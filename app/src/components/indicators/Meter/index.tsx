import type {FC} from 'react';
import styled from 'styled-components/native';

import {edges, gradients} from '../../../styles/colours';
import {Gradient} from '../../containers/Gradient';

const Track = styled.View<{$percent: number}>`
  width: ${({$percent}) => $percent}%;
  height: 4px;
  overflow: hidden;
  border-radius: 2px;
  background-color: ${edges.hairline};
`;

/** A share from 0 to 1. It repeats figures that stand beside it, so screen readers skip it. */
export const Meter: FC<{share: number}> = ({share}) => (
  <Track aria-hidden $percent={100}>
    <Track $percent={Math.round(Math.min(1, Math.max(0, share || 0)) * 100)}>
      <Gradient colors={gradients.bar} />
    </Track>
  </Track>
);
