import type {FC, ReactNode} from 'react';

import {Screen} from './Screen';
import {CircleAlertIcon, WifiOffIcon} from '../../assets/icons';
import {Button} from '../../components/buttons/Button';
import {Skeleton} from '../../components/indicators/Skeleton';
import {Placard} from '../../components/messages/Placard';
import type {Reading} from '../../hooks/useRead';
import {explain} from '../../localization/explain';
import {useIsOnline} from '../../providers/ConnectionProvider';
import {useWording} from '../../providers/WordingProvider';
import {isPassing} from '../../services/api';

/** Stands in for what has not been read: a skeleton, or why not. */
export const Unread: FC<{reading: Reading<unknown>; heights?: number[]}> = ({reading: {problem, refresh}, heights}) => {
  const {t} = useWording();
  if (!useIsOnline()) return <Placard icon={WifiOffIcon} tone="muted" title={t('common.needsConnection')} text={t('common.loadsWhenOnline')} />;
  if (!problem) return <Skeleton heights={heights} />;
  if (!isPassing(problem)) return <Placard icon={CircleAlertIcon} tone="muted" title={explain({t}, problem)} />;
  return (
    <Placard icon={CircleAlertIcon} tone="bad" title={t('common.couldNotLoad')} text={explain({t}, problem)}>
      <Button isOutline label={t('common.tryAgain')} onPress={refresh} />
    </Placard>
  );
};

type Props<Data> = {title: string; reading: Reading<Data>; children: (data: Data) => ReactNode};

/** A screen that has nothing to show until its reading is in. */
export const Loaded = <Data,>({title, reading, children}: Props<Data>): ReactNode =>
  reading.data === undefined ? (
    <Screen title={title}>
      <Unread reading={reading} />
    </Screen>
  ) : (
    children(reading.data)
  );
