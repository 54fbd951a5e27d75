import type {FC, PropsWithChildren} from 'react';
import styled from 'styled-components/native';

import type {Icon} from '../../../assets/icons';
import type {Tone} from '../../../styles/colours';
import {Stack} from '../../containers/Layout';
import {Text} from '../../text/Text';
import {Title} from '../../text/Title';
import {Disc, Glyph} from '../../views/Glyph';

const Centre = styled(Stack)`
  padding: 24px 0 8px;
`;

type Props = PropsWithChildren<{icon: Icon; tone?: Tone; title: string; text?: string; isScreenTitle?: boolean}>;

/** A large icon over a few words: an empty list, a failed read, or how something turned out. */
export const Placard: FC<Props> = ({icon, tone = 'link', title, text, isScreenTitle, children}) => (
  <Centre $centred $gap={8}>
    <Disc $size={80} $surface="panel">
      <Glyph icon={icon} tone={tone} size={36} />
    </Disc>
    {isScreenTitle ? (
      <Title align="center">{title}</Title>
    ) : (
      <Text size={16} strong align="center">
        {title}
      </Text>
    )}
    {text && (
      <Text tone="muted" align="center">
        {text}
      </Text>
    )}
    {children}
  </Centre>
);
