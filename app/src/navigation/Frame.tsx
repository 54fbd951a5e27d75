import type {FC, PropsWithChildren} from 'react';
import {SafeAreaView} from 'react-native-safe-area-context';
import styled from 'styled-components/native';

import {WifiOffIcon} from '../assets/icons';
import {Row, Spread} from '../components/containers/Layout';
import {Text} from '../components/text/Text';
import {Glyph} from '../components/views/Glyph';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {useIsOnline} from '../providers/ConnectionProvider';
import {useWording} from '../providers/WordingProvider';
import {Helpline} from '../screens/parts/Helpline';
import {surfaces} from '../styles/colours';
import {GUTTER} from '../styles/metrics';

const ClearOfNotches = styled(SafeAreaView)`
  flex: 1;
`;

const Banner = styled(Spread)`
  min-height: 36px;
  padding: 0 ${GUTTER}px;
  background-color: ${surfaces.disc};
`;

/** What surrounds every screen: the device's safe area and, when there is no connection, the banner that says so. */
export const Frame: FC<PropsWithChildren> = ({children}) => {
  const {t} = useWording();
  const isOffline = !useIsOnline();
  useAnnouncement(isOffline ? t('common.offline') : undefined);
  return (
    <ClearOfNotches>
      {isOffline && (
        <Banner role="alert">
          <Row $gap={8}>
            <Glyph icon={WifiOffIcon} tone="caution" size={16} />
            <Text strong>{t('common.offline')}</Text>
          </Row>
          <Helpline tone="plain" size={12} />
        </Banner>
      )}
      {children}
    </ClearOfNotches>
  );
};
