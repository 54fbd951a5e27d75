import {useIsFocused} from '@react-navigation/native';
import type {FC} from 'react';
import {useWindowDimensions, View} from 'react-native';
import styled from 'styled-components/native';

import {Artwork} from '../../../components/brand/Artwork';
import {APP_NAME} from '../../../components/brand/Mark';
import {Button} from '../../../components/buttons/Button';
import {TextButton} from '../../../components/buttons/TextButton';
import {Fill, Row, Spread, Stack} from '../../../components/containers/Layout';
import {Page} from '../../../components/containers/Page';
import {Text} from '../../../components/text/Text';
import {Title} from '../../../components/text/Title';
import {useLayout} from '../../../hooks/useLayout';
import {LANGUAGE_NAMES} from '../../../localization/wording';
import {useSignedOutStack} from '../../../navigation/routes';
import {useWording} from '../../../providers/WordingProvider';
import {FORM_WIDTH, GUTTER} from '../../../styles/metrics';
import {Helpline} from '../../parts/Helpline';
import {SavedSummaryButton} from '../SavedSummaryButton';

const Stage = styled.View`
  flex: 6;
  min-height: 150px;
  max-height: 460px;
  margin: -8px -${GUTTER}px 12px;
`;

/** The Welcome screen. */
export const LandingScreen: FC = () => {
  const {t, language, chooseLanguage} = useWording();
  const {isWide, isShort} = useLayout();
  const hasMargins = useWindowDimensions().width > FORM_WIDTH + 2 * GUTTER;
  const {navigate} = useSignedOutStack();
  const otherLanguage = language === 'en' ? 'hi' : 'en';
  return (
    <Page>
      {isWide || isShort ? (
        <Fill />
      ) : (
        <Stage>
          <Artwork isWhole={hasMargins} />
        </Stage>
      )}
      <View>
        <Title size={36} isOnShow={useIsFocused()}>
          {APP_NAME}
        </Title>
        <Text size={16} tone="muted">
          {t('welcome.tagline')}
        </Text>
      </View>
      {isWide ? <View /> : <Fill />}
      <Stack $gap={12}>
        <SavedSummaryButton />
        <Button needsNetwork label={t('signIn.title')} onPress={() => navigate('SignIn')} />
        <Button needsNetwork isOutline label={t('register.title')} onPress={() => navigate('Register')} />
        <View>
          <TextButton isCentred needsNetwork label={t('welcome.forgot')} onPress={() => navigate('Forgot')} />
          <Spread>
            <Row>
              <Helpline wording="welcome.helpline" tone="muted" size={12} />
            </Row>
            <TextButton label={LANGUAGE_NAMES[otherLanguage]} {...{lang: otherLanguage}} onPress={() => chooseLanguage(otherLanguage)} />
          </Spread>
        </View>
      </Stack>
      {isWide && <Fill />}
    </Page>
  );
};
