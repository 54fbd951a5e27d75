import {type Channel, formatRupees, highestLimit, parseRupees, type Region} from '@saakh/core';
import type {AccountFigures} from '@saakh/core/api';
import type {FC} from 'react';
import {useController} from 'react-hook-form';
import styled from 'styled-components/native';

import {BanknoteIcon, GlobeIcon, NfcIcon, StoreIcon} from '../../../assets/icons';
import {FormField} from '../../../components/fields/FormField';
import {SwitchRow} from '../../../components/rows/ChoiceRow';
import {Text} from '../../../components/text/Text';
import type {TextKey} from '../../../localization/wording';
import {useWording} from '../../../providers/WordingProvider';
import {GUTTER} from '../../../styles/metrics';

const ICONS = {atm: BanknoteIcon, in_store: StoreIcon, online: GlobeIcon, contactless: NfcIcon};

const UnderTitle = styled.View`
  margin-top: -8px;
  padding: 0 ${GUTTER}px 12px ${GUTTER + 52}px;
`;

export const ControlRow: FC<{region: Region; channel: Channel; figures: AccountFigures}> = ({region, channel, figures}) => {
  const {t} = useWording();
  const {value: isOn, onChange} = useController({name: `${region}.${channel}.on`}).field;
  const most = highestLimit(channel, figures);
  const check = (text: string): TextKey | false => {
    const {paise, problem} = parseRupees(text);
    return problem ? `problems.amount.${problem}` : paise > most && 'problems.amount.above_most';
  };
  const name = t(`controls.${channel}`);
  return (
    <>
      <SwitchRow icon={ICONS[channel]} title={name} isOn={isOn} onPress={() => onChange(!isOn)} />
      {isOn && (
        <UnderTitle>
          <FormField
            name={`${region}.${channel}.limit`}
            hidesLabel
            leading={
              <Text aria-hidden size={12} tone="muted">
                {t('controls.limit')}
              </Text>
            }
            label={`${name}: ${t('controls.limit')}`}
            check={check}
            limits={{most: formatRupees(most)}}
            inputMode="decimal"
          />
        </UnderTitle>
      )}
    </>
  );
};
