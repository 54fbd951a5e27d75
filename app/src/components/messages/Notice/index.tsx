import type {FC, PropsWithChildren} from 'react';
import styled from 'styled-components/native';

import {CircleAlertIcon, CircleCheckIcon, ClockIcon, InfoIcon, TriangleAlertIcon} from '../../../assets/icons';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {surfaces, tones} from '../../../styles/colours';
import {RADIUS} from '../../../styles/metrics';
import {Fill, Wrap} from '../../containers/Layout';
import {Text} from '../../text/Text';
import {Glyph} from '../../views/Glyph';

const ICONS = {link: InfoIcon, good: CircleCheckIcon, waiting: ClockIcon, caution: TriangleAlertIcon, bad: CircleAlertIcon};

const Box = styled.View<{$tone: keyof typeof ICONS}>`
  flex-direction: row;
  gap: 12px;
  padding: 12px 16px;
  border-radius: ${RADIUS}px;
  border: 1px solid ${({$tone}) => tones[$tone]};
  background-color: ${surfaces.panel};
`;

const Actions = styled(Wrap)`
  margin-bottom: -10px;
`;

type Props = PropsWithChildren<{tone?: keyof typeof ICONS; title?: string; text: string}>;

/** Something to know before going on, with any actions as its children. Bad news is announced. */
export const Notice: FC<Props> = ({tone = 'link', title, text, children}) => {
  useAnnouncement(tone === 'bad' ? text : undefined);
  return (
    <Box $tone={tone} role={tone === 'bad' ? 'alert' : 'status'}>
      <Glyph icon={ICONS[tone]} tone={tone} />
      <Fill>
        {title && <Text strong>{title}</Text>}
        <Text tone={title ? 'muted' : 'plain'}>{text}</Text>
        {children && <Actions $gap={20}>{children}</Actions>}
      </Fill>
    </Box>
  );
};
