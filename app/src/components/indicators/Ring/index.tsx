import type {FC} from 'react';
import {AnimatedCircularProgress} from 'react-native-circular-progress';

import {edges, tones} from '../../../styles/colours';

export const Ring: FC<{percent: number; overMs: number}> = ({percent, overMs}) => (
  <AnimatedCircularProgress
    size={120}
    width={8}
    fill={percent}
    duration={overMs}
    rotation={0}
    lineCap="round"
    tintColor={tones.link}
    backgroundColor={edges.hairline}
  />
);
