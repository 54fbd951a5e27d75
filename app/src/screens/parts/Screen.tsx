import {useNavigation, useRoute} from '@react-navigation/native';
import {type FC, useEffect} from 'react';

import {Header, type HeaderProps} from './Header';
import {Page, type PageProps} from '../../components/containers/Page';
import {PullToRefresh} from '../../components/indicators/PullToRefresh';
import {useBackStep} from '../../hooks/useBackStep';

export type ScreenProps = HeaderProps &
  PageProps & {
    /** Takes over every kind of Back, for a flow that has an earlier step. */
    onBack?: () => void;
  };

export const Screen: FC<ScreenProps> = ({footer, isBroad, isFixed, onBack, children, ...header}) => {
  const navigation = useNavigation();
  const isTab = useRoute().name === 'Start';
  const {title, reading} = header;
  useBackStep(onBack);
  useEffect(() => navigation.setOptions({title}), [navigation, title]);
  return (
    <Page footer={footer} isBroad={isBroad} isFixed={isFixed} refreshControl={reading && <PullToRefresh reading={reading} />}>
      <Header {...header} onBack={isTab ? undefined : (onBack ?? navigation.goBack)} />
      {children}
    </Page>
  );
};
