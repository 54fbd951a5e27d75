import {monthOf} from '@saakh/core';
import type {FC} from 'react';

import {StatementForm} from './StatementForm';
import {FileTextIcon} from '../../assets/icons';
import {Placard} from '../../components/messages/Placard';
import {together, useRead} from '../../hooks/useRead';
import {useSummary} from '../../hooks/useSummary';
import {useWording} from '../../providers/WordingProvider';
import {Loaded} from '../parts/Loaded';
import {Screen} from '../parts/Screen';

export const StatementsScreen: FC = () => {
  const {t} = useWording();
  return (
    <Loaded title={t('statements.title')} reading={together(useSummary(), useRead('GET /statements/cycles'))}>
      {([summary, {cycles}]) => {
        const [latest, ...earlier] = cycles.map(cycle => monthOf(cycle.statementDate));
        if (latest) return <StatementForm summary={summary} months={[latest, ...earlier]} />;
        return (
          <Screen title={t('statements.title')}>
            <Placard icon={FileTextIcon} title={t('statements.none')} text={t('statements.noneText')} />
          </Screen>
        );
      }}
    </Loaded>
  );
};
