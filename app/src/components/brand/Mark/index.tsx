import {MARK} from '@saakh/core';
import type {FC} from 'react';
import Svg, {G, Path} from 'react-native-svg';

import {tones} from '../../../styles/colours';
import {Row} from '../../containers/Layout';
import {Text} from '../../text/Text';

export const APP_NAME = 'Saakh';

export const MarkStrokes: FC<{transform?: string}> = ({transform}) => (
  <G transform={transform} fill="none" strokeWidth={MARK.strokeWidth} strokeLinecap="round">
    <Path d={MARK.upper} stroke={tones.plain} />
    <Path d={MARK.lower} stroke={tones.caution} />
  </G>
);

export const Mark: FC<{size: number}> = ({size}) => (
  <Svg aria-hidden width={size} height={size} viewBox="0 0 32 32">
    <MarkStrokes />
  </Svg>
);

export const Wordmark: FC<{size: 16 | 24}> = ({size}) => (
  <Row $gap={size / 3}>
    <Mark size={size + 6} />
    <Text size={size} strong>
      {APP_NAME}
    </Text>
  </Row>
);
