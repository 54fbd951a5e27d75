import {Children, type FC, isValidElement} from 'react';
import type {ViewProps} from 'react-native';
import styled from 'styled-components/native';

import {useLayout} from '../../../hooks/useLayout';
import {edges, surfaces} from '../../../styles/colours';
import {GUTTER, RADIUS} from '../../../styles/metrics';
import {Stack} from '../../containers/Layout';
import {Heading} from '../../text/Text';

const Ruled = styled.View<{$bleeds: boolean}>`
  margin: 0 ${({$bleeds}) => ($bleeds ? -GUTTER : 0)}px;
  border-color: ${edges.hairline};
  border-top-width: 1px;
  border-bottom-width: 1px;
`;

export const Stripe = styled.View<{$isEven: boolean}>`
  background-color: ${({$isEven}) => ($isEven ? surfaces.panel : surfaces.page)};
`;

/** Rows in alternating colour, from edge to edge on a phone. */
export const List: FC<ViewProps> = ({children, ...props}) => (
  <Ruled $bleeds={!useLayout().isWide} {...props}>
    {Children.toArray(children)
      .filter(row => isValidElement(row))
      .map((row, index) => (
        <Stripe key={row.key} $isEven={index % 2 === 0}>
          {row}
        </Stripe>
      ))}
  </Ruled>
);

const Rounded = styled.View`
  border-radius: ${RADIUS}px;
  background-color: ${surfaces.panel};
`;

/** Rows are padded for the page's gutter, which is more than a panel's. */
const Outset = styled.View`
  margin: 4px ${16 - GUTTER}px;
`;

/** Rows on one panel, under a title. */
export const Group: FC<ViewProps & {title: string}> = ({title, children}) => (
  <Stack $gap={8} role="group" aria-label={title}>
    <Heading size={14} tone="muted">
      {title}
    </Heading>
    <Rounded>
      <Outset>{children}</Outset>
    </Rounded>
  </Stack>
);
