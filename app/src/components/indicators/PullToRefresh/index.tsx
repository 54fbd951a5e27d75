import {type FC, useState} from 'react';
import {RefreshControl, type RefreshControlProps} from 'react-native';

import {surfaces, tones} from '../../../styles/colours';

type Props = Omit<RefreshControlProps, 'refreshing'> & {reading: {isFetching: boolean; refresh: () => void}};

/** Spins only for a pull. Showing background reads too would shove the list down on iOS. */
export const PullToRefresh: FC<Props> = ({reading: {isFetching, refresh}, ...props}) => {
  const [stage, setStage] = useState<'resting' | 'pulled' | 'reading'>('resting');
  if (stage === 'pulled' && isFetching) setStage('reading');
  if (stage === 'reading' && !isFetching) setStage('resting');
  const pull = (): void => {
    setStage('pulled');
    refresh();
  };
  return (
    <RefreshControl
      {...props}
      refreshing={stage !== 'resting'}
      onRefresh={pull}
      tintColor={tones.link}
      colors={[tones.link]}
      progressBackgroundColor={surfaces.panel}
    />
  );
};
