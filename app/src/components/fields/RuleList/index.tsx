import type {FC} from 'react';
import styled from 'styled-components/native';

import {CheckIcon, CircleIcon} from '../../../assets/icons';
import {useWording} from '../../../providers/WordingProvider';
import {Row, Stack} from '../../containers/Layout';
import {Text} from '../../text/Text';
import {Glyph} from '../../views/Glyph';

const UnderField = styled(Stack)`
  margin: -12px 0 8px;
`;

/** A password's or PIN's rules, ticked off as it is typed. */
export const RuleList: FC<{rules: {rule: string; isMet: boolean}[]}> = ({rules}) => {
  const {t} = useWording();
  return (
    <UnderField $gap={2} role="list">
      {rules.map(({rule, isMet}) => (
        <Row key={rule} $gap={8} accessible role="listitem" aria-label={t(isMet ? 'spoken.met' : 'spoken.unmet', {rule})}>
          <Glyph icon={isMet ? CheckIcon : CircleIcon} tone={isMet ? 'good' : 'muted'} size={14} />
          <Text size={12} tone={isMet ? 'plain' : 'muted'}>
            {rule}
          </Text>
        </Row>
      ))}
    </UnderField>
  );
};
