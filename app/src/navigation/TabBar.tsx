import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {getFocusedRouteNameFromRoute} from '@react-navigation/native';
import type {FC} from 'react';
import styled, {css} from 'styled-components/native';

import {type TabName, TABS} from './routes';
import {CalendarRangeIcon, HouseIcon, type Icon, ListIcon, LogOutIcon, PhoneIcon, ShieldCheckIcon, UserIcon} from '../assets/icons';
import {Mark, Wordmark} from '../components/brand/Mark';
import {Touchable} from '../components/buttons/Touchable';
import {Fill} from '../components/containers/Layout';
import {Text} from '../components/text/Text';
import {Glyph} from '../components/views/Glyph';
import {useLayout} from '../hooks/useLayout';
import {useWording} from '../providers/WordingProvider';
import {dial} from '../services/contact';
import {useAppStore, useStored} from '../store';
import {signOut} from '../store/session.actions';
import {edges, surfaces} from '../styles/colours';
import {RADIUS, TOUCH} from '../styles/metrics';

const ICONS: Record<TabName, Icon> = {Home: HouseIcon, Activity: ListIcon, Emi: CalendarRangeIcon, Services: ShieldCheckIcon, Profile: UserIcon};

const Bottom = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  justify-content: space-around;
  border-top-width: 1px;
  border-color: ${edges.hairline};
`;

const Rail = styled.ScrollView.attrs({contentContainerStyle: {flexGrow: 1, gap: 4, padding: 12}})<{$isRoomy: boolean}>`
  flex-grow: 0;
  flex-shrink: 0;
  min-width: ${({$isRoomy}) => ($isRoomy ? 240 : 96)}px;
  border-right-width: 1px;
  border-color: ${edges.hairline};
`;

const Brand = styled.View<{$isRoomy: boolean}>`
  padding: ${({$isRoomy}) => ($isRoomy ? '27px 12px 32px' : '6px 0 12px')};
  align-items: ${({$isRoomy}) => ($isRoomy ? 'flex-start' : 'center')};
`;

const beside = css`
  flex-direction: row;
  gap: 12px;
  padding: 8px 14px;
`;

const Target = styled(Touchable)<{$isRoomy: boolean; $isLit?: boolean}>`
  min-height: ${TOUCH}px;
  min-width: 20%;
  align-items: center;
  gap: 3px;
  padding: 8px 2px;
  border-radius: ${RADIUS}px;
  outline-offset: -2px;
  background-color: ${({$isLit}) => ($isLit ? surfaces.panel : 'transparent')};
  ${({$isRoomy}) => $isRoomy && beside}
`;

const Item: FC<{label: string; icon: Icon; isCurrent?: boolean; onPress: () => void}> = ({label, icon, isCurrent, onPress}) => {
  const {isWide, isRoomy} = useLayout();
  const resting = isCurrent === undefined ? 'muted' : 'plain';
  const tone = isCurrent ? 'caution' : resting;
  return (
    <Target
      $isRoomy={isRoomy}
      $isLit={isWide && isCurrent}
      aria-current={isCurrent && 'page'}
      accessibilityState={{selected: isCurrent}}
      onPress={onPress}>
      <Glyph icon={icon} tone={tone} size={22} />
      <Text size={isRoomy ? 14 : 12} tone={tone}>
        {label}
      </Text>
    </Target>
  );
};

/** A side rail on a wide screen. On a phone, a bar that only a tab's first screen has room for. */
export const TabBar: FC<BottomTabBarProps> = ({state, navigation}) => {
  const {t} = useWording();
  const {isWide, isRoomy} = useLayout();
  const store = useAppStore();
  const helpline = useStored(({device}) => device.bank?.helpline);
  const current = state.routes[state.index];
  const tabs = TABS.map(tab => (
    <Item
      key={tab}
      label={t(`tabs.${tab}`)}
      icon={ICONS[tab]}
      isCurrent={tab === current?.name}
      onPress={() => navigation.navigate(tab, {screen: 'Start', pop: true})}
    />
  ));

  if (!isWide) return current && (getFocusedRouteNameFromRoute(current) ?? 'Start') === 'Start' && <Bottom role="navigation">{tabs}</Bottom>;
  return (
    <Rail role="navigation" $isRoomy={isRoomy}>
      <Brand $isRoomy={isRoomy}>{isRoomy ? <Wordmark size={24} /> : <Mark size={32} />}</Brand>
      {tabs}
      <Fill />
      {isRoomy && helpline && <Item label={`${t('common.helpline')}\n${helpline}`} icon={PhoneIcon} onPress={() => dial(helpline)} />}
      <Item label={t('profile.signOut')} icon={LogOutIcon} onPress={() => signOut(store)} />
    </Rail>
  );
};
