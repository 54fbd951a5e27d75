import type {FC} from 'react';
import styled from 'styled-components/native';

import type {Icon} from '../../../assets/icons';
import type {Tone} from '../../../styles/colours';
import {RADIUS, TOUCH} from '../../../styles/metrics';
import {Text} from '../../text/Text';
import {Glyph} from '../../views/Glyph';
import {Touchable, type TouchableProps} from '../Touchable';

const Body = styled(Touchable)<{$centred?: boolean}>`
  min-height: ${TOUCH}px;
  min-width: ${TOUCH}px;
  max-width: 100%;
  flex-direction: row;
  align-items: center;
  align-self: ${({$centred}) => ($centred ? 'center' : 'flex-start')};
  justify-content: center;
  gap: 6px;
  border-radius: ${RADIUS}px;
`;

type Props = TouchableProps & {label: string; icon?: Icon; tone?: Tone; size?: 12 | 14; isCentred?: boolean};

export const TextButton: FC<Props> = ({label, icon, tone = 'link', size, isCentred, ...props}) => (
  <Body $centred={isCentred} {...props}>
    {icon && <Glyph icon={icon} tone={tone} size={16} />}
    <Text tone={tone} size={size}>
      {label}
    </Text>
  </Body>
);

export const IconButton: FC<TouchableProps & {label: string; icon: Icon; tone?: Tone; size?: number}> = ({label, icon, tone, size, ...props}) => (
  <Body $centred aria-label={label} {...props}>
    <Glyph icon={icon} tone={tone} size={size} />
  </Body>
);
