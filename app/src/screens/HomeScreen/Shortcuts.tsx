import {cardAllows, type CardStatus} from '@saakh/core';
import type {FC} from 'react';
import styled from 'styled-components/native';

import {CalendarRangeIcon, FileTextIcon, type Icon, ListIcon, ShieldCheckIcon} from '../../assets/icons';
import {Touchable} from '../../components/buttons/Touchable';
import {Wrap} from '../../components/containers/Layout';
import {Text} from '../../components/text/Text';
import {Disc, Glyph} from '../../components/views/Glyph';
import {useOpenTab, useStack} from '../../navigation/routes';
import {useWording} from '../../providers/WordingProvider';
import {RADIUS, TOUCH} from '../../styles/metrics';

const Target = styled(Touchable)`
  flex-grow: 1;
  min-width: 22%;
  align-items: center;
  gap: 4px;
  border-radius: ${RADIUS}px;
`;

const Shortcut: FC<{label: string; icon: Icon; onPress: () => void}> = ({label, icon, onPress}) => (
  <Target needsNetwork onPress={onPress}>
    <Disc $size={TOUCH} $surface="panel">
      <Glyph icon={icon} tone="link" />
    </Disc>
    <Text size={12}>{label}</Text>
  </Target>
);

export const Shortcuts: FC<{status: CardStatus}> = ({status}) => {
  const {t} = useWording();
  const [{navigate}, openTab] = [useStack(), useOpenTab()];
  return (
    <Wrap $gap={4}>
      <Shortcut label={t('activity.unbilled')} icon={ListIcon} onPress={() => openTab('Activity')} />
      <Shortcut label={t('statements.title')} icon={FileTextIcon} onPress={() => navigate('Statements')} />
      {cardAllows(status, 'emi') && <Shortcut label={t('tabs.Emi')} icon={CalendarRangeIcon} onPress={() => openTab('Emi')} />}
      <Shortcut label={t('tabs.Services')} icon={ShieldCheckIcon} onPress={() => openTab('Services')} />
    </Wrap>
  );
};
