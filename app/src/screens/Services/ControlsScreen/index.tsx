import {CHANNELS, type Controls, formatRupees, loosens, mapControls, parseRupees, REGIONS} from '@saakh/core';
import type {CardSummary, Reply} from '@saakh/core/api';
import type {FC} from 'react';
import {useForm, useWatch} from 'react-hook-form';

import {Button} from '../../../components/buttons/Button';
import {Form} from '../../../components/fields/FormField';
import {Group} from '../../../components/rows/List';
import {useCodeFlow} from '../../../hooks/useCodeFlow';
import {useCommand} from '../../../hooks/useCommand';
import {together, useRead} from '../../../hooks/useRead';
import {useSend} from '../../../hooks/useSend';
import {useSummary} from '../../../hooks/useSummary';
import {useWording} from '../../../providers/WordingProvider';
import {CodeStep} from '../../parts/CodeStep';
import {Loaded} from '../../parts/Loaded';
import {RefusalNotice} from '../../parts/RefusalNotice';
import {Screen} from '../../parts/Screen';
import {RequestOutcome} from '../RequestOutcome';
import {ControlRow} from './ControlRow';

type Versioned = Reply<'GET /services/controls'>;
type Typed = Controls<{on: boolean; limit: string}>;

const ControlsForm: FC<{summary: CardSummary; present: Versioned}> = ({summary, present}) => {
  const {t} = useWording();
  const send = useSend();
  const {cardId, lastFour} = summary;
  const values: Typed = mapControls(present.controls, ({on, limit}) => ({on, limit: formatRupees(limit).replace(/^₹|\.00$/g, '')}));
  const form = useForm({values, resetOptions: {keepDirtyValues: true}});
  const {isDirty, dirtyFields} = form.formState;
  const typed = useWatch({control: form.control}) as Typed;
  const tighten = useCommand('POST /services/controls');
  const loosen = useCodeFlow({
    askForCode: ({controls}: Versioned) => send('POST /otp/send', {cardId, intent: {purpose: 'controls', controls}}),
    confirm: (change, proof) => send('POST /services/controls', {cardId, ...change, ...proof}),
  });

  const request = tighten.request ?? loosen.outcome;
  if (request) return <RequestOutcome request={request} />;
  if (loosen.sentCode) return <CodeStep flow={loosen} lastFour={lastFour} confirmLabel={t('controls.save')} />;

  const controls = mapControls(present.controls, ({limit}, region, channel) => {
    const {on, limit: text} = typed[region][channel];
    return {on, limit: on ? (parseRupees(text).paise ?? limit) : limit};
  });
  const needsCode = loosens(present.controls, controls);
  const change = {controls, version: present.version};
  const hasChanges = isDirty || Object.keys(dirtyFields).length > 0;
  const submit = form.handleSubmit(() => hasChanges && (needsCode ? loosen.start(change) : tighten.send({cardId, ...change})));

  return (
    <Screen
      title={t('controls.title')}
      subtitle={t('controls.text', {lastFour})}
      footer={
        <Button
          needsNetwork
          disabled={!hasChanges}
          label={t(needsCode ? 'code.confirmWith' : 'controls.save')}
          isBusy={tighten.isBusy || loosen.isBusy}
          onPress={submit}
        />
      }>
      <RefusalNotice refusal={tighten.refusal ?? loosen.refusal} />
      <Form form={form} onSubmit={submit}>
        {REGIONS.map(region => (
          <Group key={region} title={t(`controls.${region}`)}>
            {CHANNELS.map(channel => (
              <ControlRow key={channel} region={region} channel={channel} figures={summary} />
            ))}
          </Group>
        ))}
      </Form>
    </Screen>
  );
};

export const ControlsScreen: FC = () => (
  <Loaded title={useWording().t('controls.title')} reading={together(useSummary(), useRead('GET /services/controls'))}>
    {([summary, present]) => <ControlsForm summary={summary} present={present} />}
  </Loaded>
);
