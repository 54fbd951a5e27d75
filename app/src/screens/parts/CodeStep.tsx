import {parseCode} from '@saakh/core';
import {type FC, type PropsWithChildren, useState} from 'react';

import type {HeaderProps} from './Header';
import {Screen} from './Screen';
import {Button} from '../../components/buttons/Button';
import {TextButton} from '../../components/buttons/TextButton';
import {CodeField} from '../../components/fields/CodeField';
import {Text} from '../../components/text/Text';
import {type Figure, FigureBox} from '../../components/views/Figures';
import type {CodeEntry} from '../../hooks/useCodeFlow';
import {useTicking} from '../../hooks/useTicking';
import {explain} from '../../localization/explain';
import type {SentCode} from '../../machines/codeFlow.machine';
import {useWording} from '../../providers/WordingProvider';

const Resend: FC<{sentCode: SentCode; flow: CodeEntry}> = ({sentCode: {resendAt, resendsLeft}, flow}) => {
  const {t} = useWording();
  const seconds = useTicking(() => Math.max(0, Math.ceil((resendAt - Date.now()) / 1000)));
  if (resendsLeft === 0) return <TextButton isCentred label={t('code.startAgain')} onPress={flow.back} />;
  if (seconds === 0) return <TextButton isCentred needsNetwork label={t('code.resend')} onPress={flow.resend} />;
  return (
    <Text tone="muted" align="center">
      {t('code.resendIn', {time: `0:${String(seconds).padStart(2, '0')}`})}
    </Text>
  );
};

type Props = PropsWithChildren<{
  flow: CodeEntry;
  step?: HeaderProps['step'];
  /** The card that the code acts on, and what it confirms. */
  lastFour?: string;
  figures?: Figure[];
  text?: string;
  note?: string;
  confirmLabel?: string;
}>;

export const CodeStep: FC<Props> = ({flow, step, lastFour, figures = [], text, note, confirmLabel, children}) => {
  const {t} = useWording();
  const {sentCode, refusal} = flow;
  const [typed, setTyped] = useState({code: '', isIncomplete: false, sentCode, refusal});
  // A refused or replaced code is cleared, ready for the next.
  if (typed.sentCode !== sentCode || (refusal && typed.refusal !== refusal)) setTyped({code: '', isIncomplete: false, sentCode, refusal});
  if (!sentCode) return null;

  const submit = (): void => (parseCode(typed.code).problem ? setTyped({...typed, isIncomplete: true}) : flow.submit(typed.code));
  const error = typed.isIncomplete ? t('problems.code') : refusal && explain({t}, refusal);
  const {mobileMasked, emailMasked} = sentCode;
  const footer = (
    <>
      {note && (
        <Text size={12} tone="muted" align="center">
          {note}
        </Text>
      )}
      <Button needsNetwork label={confirmLabel ?? t('common.continue')} isBusy={flow.isBusy} onPress={submit} />
    </>
  );

  return (
    <Screen title={t('code.title')} subtitle={text ?? t('code.sent')} step={step} onBack={flow.back} footer={footer}>
      {mobileMasked && (
        <FigureBox
          figures={[
            [t('profile.mobile'), mobileMasked],
            emailMasked && [t('profile.email'), emailMasked],
            lastFour && [t('common.card'), `•••• ${lastFour}`],
            ...figures,
          ]}
        />
      )}
      <CodeField
        label={t('code.label')}
        value={typed.code}
        error={error}
        onChange={code => setTyped({...typed, code, isIncomplete: false})}
        onSubmit={submit}
      />
      <Resend sentCode={sentCode} flow={flow} />
      {children}
    </Screen>
  );
};
