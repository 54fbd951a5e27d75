import {type FC, useId, useState} from 'react';
import Svg, {Circle, Defs, LinearGradient, Stop} from 'react-native-svg';
import styled from 'styled-components/native';

import {gradients, surfaces, tones} from '../../../styles/colours';
import {MarkStrokes} from '../Mark';
import {Rosette} from '../Rosette';

const Frame = styled.View`
  position: absolute;
  inset: 0;
  overflow: hidden;
`;

/** At least 390 by 410 of the drawing, from its top right corner, in the frame's own proportions. */
const croppedTo = (aspect: number): string => {
  const width = Math.max(390, 410 * aspect);
  return `${140 - width} -150 ${width} ${width / aspect}`;
};

/** Fills its parent: whole, or running off the top and right as it does on a phone. */
export const Artwork: FC<{isWhole?: boolean}> = ({isWhole}) => {
  const paint = useId();
  const [aspect, setAspect] = useState(390 / 410);
  return (
    <Frame aria-hidden onLayout={({nativeEvent: {layout}}) => layout.height > 0 && setAspect(layout.width / layout.height)}>
      <Svg width="100%" height="100%" viewBox={isWhole ? '-310 -310 620 620' : croppedTo(aspect)}>
        <Defs>
          <LinearGradient id={paint} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={gradients.card[0]} />
            <Stop offset="1" stopColor={gradients.card[1]} />
          </LinearGradient>
        </Defs>
        <Circle r={250} fill={`url(#${paint})`} />
        <Rosette radius={215} opacity={0.3} />
        <Circle r={72} fill={surfaces.page} />
        <MarkStrokes transform="scale(2.5) translate(-16 -16)" />
        <Circle cx={-198} cy={222} r={14} fill={tones.caution} />
      </Svg>
    </Frame>
  );
};
