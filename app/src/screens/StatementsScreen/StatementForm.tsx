import {periodProblem} from '@saakh/core';
import type {CardSummary} from '@saakh/core/api';
import {type FC, useState} from 'react';
import {Platform} from 'react-native';

import {type Months, type Period, PeriodChoice} from './PeriodChoice';
import {Button} from '../../components/buttons/Button';
import {TextButton} from '../../components/buttons/TextButton';
import {Stack} from '../../components/containers/Layout';
import {Ring} from '../../components/indicators/Ring';
import {Notice} from '../../components/messages/Notice';
import {toast} from '../../components/messages/Toasts';
import {Text} from '../../components/text/Text';
import {useAction} from '../../hooks/useAction';
import {useDownload} from '../../hooks/useDownload';
import {useSend} from '../../hooks/useSend';
import {useWording} from '../../providers/WordingProvider';
import type {DownloadedFile} from '../../services/fileTypes';
import {Screen} from '../parts/Screen';

/** The server cannot say how far along it is, so the ring creeps towards the end of each stage. */
const STAGES = {drawing: {percent: 70, overMs: 4000}, downloading: {percent: 95, overMs: 500}};

export const StatementForm: FC<{summary: CardSummary; months: Months}> = ({summary: {cardId, lastFour}, months}) => {
  const {t} = useWording();
  const [send, download] = [useSend(), useDownload()];
  const [period, setPeriod] = useState<Period>({fromMonth: months[0], toMonth: months[0]});
  const [progress, setProgress] = useState<keyof typeof STAGES | (DownloadedFile & {fileName: string})>('drawing');
  const file = typeof progress === 'string' ? undefined : progress;

  const get = useAction(async (chosen: Period) => {
    setProgress('drawing');
    const {fileUri, fileName} = await send('POST /statements', {cardId, ...chosen});
    setProgress('downloading');
    const downloaded = await download({url: fileUri, fileName, mimeType: 'application/pdf'});
    setProgress({...downloaded, fileName});
    await downloaded.offer();
  });
  const offerAgain = useAction(async () => file?.offer());
  const save = useAction(async () => (await file?.saveToPhone?.()) && toast({text: t('statements.saved')}));

  const isPossible = !periodProblem(period.fromMonth, period.toMonth, months);
  return (
    <Screen
      title={t('statements.title')}
      subtitle={t('common.cardEnding', {lastFour})}
      footer={
        <Button needsNetwork disabled={!isPossible} label={t('statements.get')} isBusy={get.isBusy && !file} onPress={() => get.run(period)} />
      }>
      <PeriodChoice months={months} period={period} onChange={setPeriod} />
      {get.isBusy && typeof progress === 'string' && (
        <Stack $centred accessible role="progressbar" aria-label={t(`statements.${progress}`)}>
          <Ring {...STAGES[progress]} />
          <Text tone="muted">{t(`statements.${progress}`)}</Text>
        </Stack>
      )}
      {file && (
        <Notice tone="good" title={t('statements.ready')} text={file.fileName}>
          <TextButton label={t(Platform.OS === 'web' ? 'statements.downloadAgain' : 'statements.share')} onPress={offerAgain.run} />
          {file.saveToPhone && <TextButton label={t('statements.saveToPhone')} onPress={save.run} />}
        </Notice>
      )}
    </Screen>
  );
};
