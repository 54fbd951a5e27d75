import {type FC, useEffect, useState} from 'react';
import {Animated, Platform} from 'react-native';
import styled from 'styled-components/native';

import {useReducedMotion} from '../../../hooks/useReducedMotion';
import {useWording} from '../../../providers/WordingProvider';
import {surfaces} from '../../../styles/colours';
import {RADIUS} from '../../../styles/metrics';

const Block = styled.View<{$height: number}>`
  height: ${({$height}) => $height}px;
  margin-bottom: 12px;
  border-radius: ${RADIUS}px;
  background-color: ${surfaces.panel};
`;

export const Skeleton: FC<{heights?: number[]}> = ({heights = [56, 56, 56, 56]}) => {
  const [opacity] = useState(() => new Animated.Value(1));
  const isStill = useReducedMotion();
  useEffect(() => {
    // An endless "interaction" would keep lists from ever drawing more rows.
    const pulse = Animated.loop(
      Animated.sequence(
        [0.5, 1].map(toValue => Animated.timing(opacity, {toValue, duration: 700, isInteraction: false, useNativeDriver: Platform.OS !== 'web'})),
      ),
    );
    if (!isStill) pulse.start();
    return () => pulse.stop();
  }, [isStill, opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={useWording().t('common.loading')} style={{opacity}}>
      {heights.map((height, index) => (
        <Block key={index} $height={height} />
      ))}
    </Animated.View>
  );
};
