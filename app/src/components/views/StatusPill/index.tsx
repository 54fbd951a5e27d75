import type {CardStatus, PaymentStatus, PlanStatus, RequestStatus} from '@saakh/core';
import type {FC} from 'react';
import styled from 'styled-components/native';

import {BanIcon, CheckIcon, ClockIcon, type Icon, LockIcon, TriangleAlertIcon, XIcon} from '../../../assets/icons';
import {useWording} from '../../../providers/WordingProvider';
import {surfaces, type Tone, tones} from '../../../styles/colours';
import {Row} from '../../containers/Layout';
import {Text} from '../../text/Text';
import {Glyph} from '../Glyph';

export type Status = CardStatus | PaymentStatus | PlanStatus | RequestStatus | 'confirming';

const GOOD = {icon: CheckIcon, tone: 'good'} as const;
const WAITING = {icon: ClockIcon, tone: 'waiting'} as const;
const BAD = {icon: XIcon, tone: 'bad'} as const;

export const STATUS_LOOKS: Record<Status, {icon: Icon; tone: Tone}> = {
  active: GOOD,
  success: GOOD,
  completed: GOOD,
  initiated: WAITING,
  pending: WAITING,
  requested: WAITING,
  submitted: WAITING,
  in_progress: WAITING,
  confirming: WAITING,
  failed: BAD,
  rejected: BAD,
  blocked: {icon: LockIcon, tone: 'caution'},
  hotlisted: {icon: TriangleAlertIcon, tone: 'bad'},
  closed: {icon: BanIcon, tone: 'closed'},
};

const Pill = styled(Row)<{$tone: Tone}>`
  padding: 1px 10px 1px 8px;
  border-radius: 20px;
  border: 1px solid ${({$tone}) => tones[$tone]};
  background-color: ${({$tone}) => ($tone === 'plain' ? 'transparent' : surfaces.page)};
`;

export const StatusPill: FC<{status: Status; tone?: Tone}> = ({status, tone = STATUS_LOOKS[status].tone}) => (
  <Pill $gap={4} $tone={tone}>
    <Glyph icon={STATUS_LOOKS[status].icon} tone={tone} size={12} />
    <Text size={12} tone={tone}>
      {useWording().t(`status.${status}`)}
    </Text>
  </Pill>
);
