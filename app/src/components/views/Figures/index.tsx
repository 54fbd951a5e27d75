import {formatRupees, type Paise} from '@saakh/core';
import type {FC} from 'react';
import {View, type ViewProps} from 'react-native';
import styled from 'styled-components/native';

import {edges} from '../../../styles/colours';
import {Panel, Spread} from '../../containers/Layout';
import {Text} from '../../text/Text';

export type Figure = [label: string, value: string];

/** Anything falsy is left out, so that a row can be written as `condition && [label, value]`. */
type Figures = (Figure | false | '' | null | undefined)[];

const present = (figures: Figures): Figure[] => figures.filter(figure => Array.isArray(figure));

const Box = styled(Panel)`
  padding: 12px 16px;
  border: 1px solid ${edges.box};
`;

const Total = styled(Spread)`
  margin-top: 2px;
  padding-top: 6px;
  border-top-width: 1px;
  border-color: ${edges.hairline};
`;

/** A boxed summary of what is about to happen. */
export const FigureBox: FC<{figures: Figures; total?: Figure; note?: string; warning?: string}> = ({figures, total, note, warning}) => (
  <Box $gap={4}>
    {warning && (
      <Text strong tone="caution">
        {warning}
      </Text>
    )}
    {present(figures).map(([label, value]) => (
      <Spread key={label} accessible>
        <Text tone="muted">{label}</Text>
        <Text>{value}</Text>
      </Spread>
    ))}
    {total && (
      <Total accessible>
        <Text strong>{total[0]}</Text>
        <Text strong>{total[1]}</Text>
      </Total>
    )}
    {note && (
      <Text size={12} tone="muted">
        {note}
      </Text>
    )}
  </Box>
);

/** Small labels over semibold values. */
export const Details: FC<{figures: Figures}> = ({figures}) => (
  <Panel $gap={12}>
    {present(figures).map(([label, value]) => (
      <View key={label} accessible>
        <Text size={12} tone="muted">
          {label}
        </Text>
        <Text strong selectable>
          {value}
        </Text>
      </View>
    ))}
  </Panel>
);

const Shrinking = styled.View`
  flex-shrink: 1;
`;

/** The one large amount of a screen. */
export const Headline: FC<ViewProps & {label: string; amount: Paise}> = ({label, amount, ...props}) => (
  <Shrinking accessible {...props}>
    <Text size={12} tone="muted">
      {label}
    </Text>
    <Text size={28} strong>
      {formatRupees(amount)}
    </Text>
  </Shrinking>
);
