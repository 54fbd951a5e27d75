import type {CardSummary} from '@saakh/core/api';
import {type FC, useState} from 'react';
import Svg from 'react-native-svg';
import styled from 'styled-components/native';

import {gradients, surfaces} from '../../../styles/colours';
import {FORM_WIDTH} from '../../../styles/metrics';
import {Wordmark} from '../../brand/Mark';
import {Rosette} from '../../brand/Rosette';
import {Gradient} from '../../containers/Gradient';
import {Spread} from '../../containers/Layout';
import {Text} from '../../text/Text';
import {StatusPill} from '../StatusPill';

const PAINT = {active: gradients.card, blocked: gradients.blockedCard, closed: gradients.blockedCard, hotlisted: gradients.hotlistedCard};

// A least height rather than an aspect ratio, so that large text can make the card taller.
const Plastic = styled.View<{$width: number}>`
  width: 100%;
  max-width: ${FORM_WIDTH}px;
  min-height: ${({$width}) => Math.round($width / 1.76)}px;
  align-self: center;
  justify-content: space-between;
  overflow: hidden;
  border-radius: 16px;
`;

const Pattern = styled.View`
  position: absolute;
  top: -60px;
  right: -100px;
`;

const Top = styled(Spread)`
  padding: 14px 16px;
`;

const Digits = styled(Text)`
  padding: 12px 16px 0;
  font-size: 20px;
  line-height: 30px;
  letter-spacing: 2px;
`;

const Band = styled(Spread)`
  padding: 9px 16px;
  background-color: ${surfaces.cardBand};
`;

export const CardFace: FC<{card: CardSummary}> = ({card}) => {
  const [width, setWidth] = useState(342);
  return (
    <Plastic $width={width} onLayout={({nativeEvent: {layout}}) => layout.width > 0 && setWidth(layout.width)}>
      <Gradient colors={PAINT[card.status]} />
      <Gradient colors={gradients.sheen} locations={[0.25, 0.5, 0.75]} />
      <Pattern aria-hidden>
        <Svg width={260} height={260} viewBox="-130 -130 260 260">
          <Rosette radius={129} opacity={0.16} />
        </Svg>
      </Pattern>
      <Top>
        <Wordmark size={16} />
        <Text strong>{card.variant}</Text>
      </Top>
      <Digits strong>{card.maskedNumber}</Digits>
      <Band>
        <Text size={12}>{card.nameOnCard}</Text>
        <StatusPill status={card.status} tone={card.status === 'active' ? 'plain' : undefined} />
      </Band>
    </Plastic>
  );
};
