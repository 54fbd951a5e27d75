import type {FC} from 'react';
import styled from 'styled-components/native';

import {CheckIcon, ChevronDownIcon} from '../../../assets/icons';
import {edges, tones} from '../../../styles/colours';
import {TOUCH} from '../../../styles/metrics';
import {Row} from '../../containers/Layout';
import {Text} from '../../text/Text';
import {Glyph} from '../../views/Glyph';
import {Touchable, type TouchableProps} from '../Touchable';

const Target = styled(Touchable)`
  min-height: ${TOUCH}px;
  max-width: 100%;
  justify-content: center;
  border-radius: 24px;
`;

const Pill = styled(Row)<{$isOn?: boolean}>`
  padding: 6px 12px;
  border-radius: 24px;
  border: 1px solid ${({$isOn}) => ($isOn ? tones.link : edges.field)};
`;

type Props = TouchableProps & {label: string; isOn?: boolean; opensList?: boolean};

export const Chip: FC<Props> = ({label, isOn, opensList, ...props}) => (
  <Target {...(!opensList && {role: 'radio', 'aria-checked': isOn})} {...props}>
    <Pill $gap={4} $isOn={isOn}>
      {isOn && !opensList && <Glyph icon={CheckIcon} size={14} tone="link" />}
      <Text tone={isOn ? 'link' : 'plain'}>{label}</Text>
      {opensList && <Glyph icon={ChevronDownIcon} size={16} tone={isOn ? 'link' : 'plain'} />}
    </Pill>
  </Target>
);
