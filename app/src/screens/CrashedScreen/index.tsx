import {reloadAppAsync} from 'expo';
import type {FC} from 'react';

import {CircleAlertIcon} from '../../assets/icons';
import {Button} from '../../components/buttons/Button';
import {Fill, Row} from '../../components/containers/Layout';
import {Page} from '../../components/containers/Page';
import {Placard} from '../../components/messages/Placard';
import {useWording} from '../../providers/WordingProvider';
import {Helpline} from '../parts/Helpline';

export const CrashedScreen: FC = () => {
  const {t} = useWording();
  return (
    <Fill role="main">
      <Page>
        <Fill />
        <Placard isScreenTitle icon={CircleAlertIcon} tone="bad" title={t('crashed.title')} text={t('crashed.text')}>
          <Button label={t('crashed.restart')} onPress={() => reloadAppAsync()} />
          <Row>
            <Helpline />
          </Row>
        </Placard>
        <Fill />
      </Page>
    </Fill>
  );
};
