import {LOGIN_MAX_LENGTH} from '@saakh/core';
import type {FC} from 'react';

import {useWording} from '../../../providers/WordingProvider';
import {FormField} from '../FormField';

/** A user name that exists already, so it is held to no rule. */
export const UserNameField: FC<{next?: string}> = ({next}) => (
  <FormField
    name="userName"
    next={next}
    label={useWording().t('signIn.userName')}
    check={text => !text.trim() && 'problems.userName.empty'}
    autoComplete="username"
    maxLength={LOGIN_MAX_LENGTH}
  />
);

export const CurrentPasswordField: FC<{name: string; label: string; next?: string}> = props => (
  <FormField {...props} check={text => !text && 'problems.password.empty'} isSecret autoComplete="current-password" maxLength={LOGIN_MAX_LENGTH} />
);
