import type {FC} from 'react';
import {ActivityIndicator} from 'react-native';
import styled from 'styled-components/native';

import type {Icon} from '../../../assets/icons';
import {gradients, tones} from '../../../styles/colours';
import {RADIUS, TOUCH} from '../../../styles/metrics';
import {Gradient} from '../../containers/Gradient';
import {Row} from '../../containers/Layout';
import {Text} from '../../text/Text';
import {Glyph} from '../../views/Glyph';
import {Touchable, type TouchableProps} from '../Touchable';

const Body = styled(Touchable)<{$outline?: string}>`
  min-height: ${TOUCH}px;
  min-width: 76px;
  padding: 8px 16px;
  align-items: center;
  justify-content: center;
  overflow: hidden;
  border-radius: ${RADIUS}px;
  ${({$outline}) => $outline && `border: 1px solid ${$outline};`}
`;

type Props = TouchableProps & {label: string; icon?: Icon; isOutline?: boolean; isOnLight?: boolean; isBusy?: boolean};

export const Button: FC<Props> = ({label, icon, isOutline, isOnLight, isBusy, ...props}) => {
  const outlineTone = isOnLight ? 'linkOnLight' : 'link';
  const tone = isOutline ? outlineTone : 'plain';
  return (
    <Body $outline={isOutline ? tones[tone] : undefined} aria-busy={isBusy} {...props}>
      {!isOutline && <Gradient colors={gradients.button} />}
      <Row $gap={8}>
        {isBusy ? <ActivityIndicator aria-hidden color={tones[tone]} /> : icon && <Glyph icon={icon} tone={tone} size={18} />}
        <Text size={16} tone={tone} align="center">
          {label}
        </Text>
      </Row>
    </Body>
  );
};
