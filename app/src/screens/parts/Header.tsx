import {useIsFocused} from '@react-navigation/native';
import type {FC, ReactNode} from 'react';
import {Platform, View} from 'react-native';
import styled from 'styled-components/native';

import {ChevronLeftIcon, type Icon, RefreshCwIcon} from '../../assets/icons';
import {IconButton, TextButton} from '../../components/buttons/TextButton';
import {Touchable} from '../../components/buttons/Touchable';
import {Wrap} from '../../components/containers/Layout';
import {Meter} from '../../components/indicators/Meter';
import {Text} from '../../components/text/Text';
import {Title} from '../../components/text/Title';
import {Disc} from '../../components/views/Glyph';
import {useLayout} from '../../hooks/useLayout';
import type {Reading} from '../../hooks/useRead';
import {useOpenTab} from '../../navigation/routes';
import {useWording} from '../../providers/WordingProvider';
import {useStored} from '../../store';

const Back = styled(IconButton)`
  margin-left: -16px;
`;

const AvatarTarget = styled(Touchable)`
  margin-right: -6px;
  padding: 6px;
  border-radius: 48px;
`;

const Middle = styled.View`
  flex-grow: 1;
  padding-right: 8px;
`;

const Progress = styled.View`
  margin-bottom: 20px;
`;

/** An icon, with its word where there is room. */
export const HeaderButton: FC<{icon: Icon; label: string; isBusy?: boolean; onPress: () => void}> = ({isBusy, ...props}) => {
  const tone = isBusy ? 'muted' : 'link';
  return useLayout().isWide ? <TextButton isCentred needsNetwork tone={tone} {...props} /> : <IconButton needsNetwork tone={tone} {...props} />;
};

const Avatar: FC = () => {
  const openTab = useOpenTab();
  const [first = '', ...others] = useStored(state => state.session.live?.profile.name ?? '').split(/\s+/);
  return (
    <AvatarTarget aria-label={useWording().t('profile.open')} onPress={() => openTab('Profile')}>
      <Disc aria-hidden $size={36} $surface="avatar">
        <Text>{(first.charAt(0) + (others.at(-1)?.charAt(0) ?? '')).toUpperCase()}</Text>
      </Disc>
    </AvatarTarget>
  );
};

export type HeaderProps = {
  title: string;
  subtitle?: string;
  /** For a screen whose content carries its title. */
  hidesTitle?: boolean;
  step?: {flow: string; number: number; of: number};
  /** What the screen shows, to be refreshed by a pull or, in a browser, a button. */
  reading?: Reading<unknown>;
  trailing?: ReactNode;
};

/** With `onBack`, the header of an inner screen. Without, that of a tab. */
export const Header: FC<HeaderProps & {onBack?: () => void}> = ({title, subtitle, hidesTitle, step, reading, trailing, onBack}) => {
  const {t} = useWording();
  const isOnShow = useIsFocused();
  const heading = !hidesTitle && <Title isOnShow={isOnShow}>{title}</Title>;
  return (
    <View>
      <Wrap $gap={useLayout().isWide ? 16 : 0}>
        {onBack && <Back icon={ChevronLeftIcon} size={28} label={t('common.back')} onPress={onBack} />}
        <Middle>
          {onBack
            ? step && (
                <Text strong align="center">
                  {step.flow}
                </Text>
              )
            : heading}
        </Middle>
        {step && (
          <Text size={12} tone="muted">
            {t('common.step', step)}
          </Text>
        )}
        {trailing}
        {reading && Platform.OS === 'web' && (
          <HeaderButton icon={RefreshCwIcon} label={t('common.refresh')} isBusy={reading.isFetching} onPress={reading.refresh} />
        )}
        {!onBack && <Avatar />}
      </Wrap>
      {step && (
        <Progress>
          <Meter share={step.number / step.of} />
        </Progress>
      )}
      {onBack && heading}
      {subtitle && <Text tone="muted">{subtitle}</Text>}
    </View>
  );
};
