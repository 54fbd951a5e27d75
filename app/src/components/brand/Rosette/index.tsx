import type {FC} from 'react';
import {Ellipse, G} from 'react-native-svg';

import {tones} from '../../../styles/colours';

const TURNS = Array.from({length: 18}, (_, turn) => turn * 10);

/** The banknote pattern: one ellipse, turned eighteen times about the origin. */
export const Rosette: FC<{radius: number; opacity: number}> = ({radius, opacity}) => (
  <G fill="none" stroke={tones.plain} strokeOpacity={opacity} strokeWidth={0.7}>
    {TURNS.map(degrees => (
      <Ellipse key={degrees} rx={radius} ry={radius * 0.42} transform={`rotate(${degrees})`} />
    ))}
  </G>
);
