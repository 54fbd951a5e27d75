import type {FC, ReactElement} from 'react';
import styled from 'styled-components/native';

import {CheckIcon} from '../../../assets/icons';
import {edges, tones} from '../../../styles/colours';
import {Glyph} from '../../views/Glyph';
import {List} from '../List';
import {ListRow, type ListRowProps} from '../ListRow';

const Outline = styled.View<{$radius: number}>`
  width: 20px;
  height: 20px;
  align-items: center;
  justify-content: center;
  border-radius: ${({$radius}) => $radius}px;
  border: 2px solid ${tones.plain};
`;

const Dot = styled.View<{$size: number; $colour: string}>`
  width: ${({$size}) => $size}px;
  height: ${({$size}) => $size}px;
  border-radius: ${({$size}) => $size}px;
  background-color: ${({$colour}) => $colour};
`;

const Track = styled.View<{$isOn: boolean}>`
  width: 46px;
  padding: 3px;
  align-items: ${({$isOn}) => ($isOn ? 'flex-end' : 'flex-start')};
  border-radius: 13px;
  background-color: ${({$isOn}) => ($isOn ? tones.waiting : edges.field)};
`;

type Props = ListRowProps & {isOn: boolean; onPress: () => void};

export const TickRow: FC<Props> = ({isOn, ...props}) => (
  <ListRow
    role="checkbox"
    aria-checked={isOn}
    leading={<Outline $radius={4}>{isOn && <Glyph icon={CheckIcon} size={16} tone="waiting" />}</Outline>}
    {...props}
  />
);

/** The whole row is the switch. */
export const SwitchRow: FC<Props> = ({isOn, ...props}) => (
  <ListRow
    role="switch"
    aria-checked={isOn}
    trailing={
      <Track $isOn={isOn}>
        <Dot $size={20} $colour={tones.plain} />
      </Track>
    }
    {...props}
  />
);

type RadioListProps<Value> = {
  label: string;
  values: readonly Value[];
  chosen: Value | undefined;
  onChoose: (value: Value) => void;
  rowOf: (value: Value) => ListRowProps;
};

export const RadioList = <Value,>({label, values, chosen, onChoose, rowOf}: RadioListProps<Value>): ReactElement => (
  <List role="radiogroup" aria-label={label}>
    {values.map((value, index) => (
      <ListRow
        key={index}
        role="radio"
        aria-checked={value === chosen}
        leading={<Outline $radius={10}>{value === chosen && <Dot $size={10} $colour={tones.waiting} />}</Outline>}
        onPress={() => onChoose(value)}
        {...rowOf(value)}
      />
    ))}
  </List>
);
