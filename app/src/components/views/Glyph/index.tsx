import type {FC} from 'react';
import {View} from 'react-native';
import styled from 'styled-components/native';

import type {Icon} from '../../../assets/icons';
import {surfaces, type Tone, tones} from '../../../styles/colours';

type Props = {icon: Icon; tone?: Tone; size?: number};

/** An icon. It always has a word beside it or a label around it, so screen readers skip it. */
export const Glyph: FC<Props> = ({icon: Shape, tone = 'plain', size = 20}) => (
  <View aria-hidden>
    <Shape size={size} color={tones[tone]} strokeWidth={1.75} />
  </View>
);

export const Disc = styled.View<{$size: number; $surface?: keyof typeof surfaces}>`
  min-width: ${({$size}) => $size}px;
  min-height: ${({$size}) => $size}px;
  align-items: center;
  justify-content: center;
  border-radius: ${({$size}) => $size}px;
  background-color: ${({$surface = 'disc'}) => surfaces[$surface]};
`;
