import {PASSWORD_RULES, unmetPasswordRules} from '@saakh/core';
import type {FC} from 'react';
import {useWatch} from 'react-hook-form';

import type {TextKey} from '../../../localization/wording';
import {useWording} from '../../../providers/WordingProvider';
import {FormField} from '../FormField';
import {RuleList} from '../RuleList';

export const NO_PASSWORD_YET = {newPassword: '', repeated: ''};

const check = (password: string): TextKey | undefined => {
  const [rule] = unmetPasswordRules(password);
  return rule && `problems.password.${rule}`;
};

/** So that the password which iOS suggests is one that we accept. */
const APPLE_RULES = 'minlength: 8; maxlength: 32; required: upper; required: lower; required: digit; required: special;';

export const NewPasswordFields: FC<{label: string}> = ({label}) => {
  const {t} = useWording();
  const unmet = unmetPasswordRules(useWatch({name: 'newPassword'}));
  return (
    <>
      <FormField name="newPassword" next="repeated" label={label} check={check} isSecret autoComplete="new-password" passwordRules={APPLE_RULES} />
      <RuleList rules={PASSWORD_RULES.map(rule => ({rule: t(`password.rules.${rule}`), isMet: !unmet.includes(rule)}))} />
      <FormField
        name="repeated"
        label={t('password.again')}
        check={(text, {newPassword}) => text !== newPassword && 'problems.password.differs'}
        isSecret
        autoComplete="new-password"
      />
    </>
  );
};
