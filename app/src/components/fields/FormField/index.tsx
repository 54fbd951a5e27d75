import {createContext, type FC, type PropsWithChildren, type ReactElement, use} from 'react';
import {type FieldValues, FormProvider, useController, useFormContext, type UseFormReturn} from 'react-hook-form';
import {Platform} from 'react-native';

import type {TextKey} from '../../../localization/wording';
import {useIsOnline} from '../../../providers/ConnectionProvider';
import {useWording} from '../../../providers/WordingProvider';
import {Stack} from '../../containers/Layout';
import {TextField, type TextFieldProps} from '../TextField';

const SubmitContext = createContext<(() => void) | undefined>(undefined);

/** In a browser it is a real form, which password managers look for. */
export const Form = <Values extends FieldValues>({
  form,
  onSubmit,
  children,
}: PropsWithChildren<{form: UseFormReturn<Values>; onSubmit: () => void}>): ReactElement => (
  <FormProvider {...form}>
    <SubmitContext value={useIsOnline() ? onSubmit : undefined}>
      <Stack role="form">{children}</Stack>
    </SubmitContext>
  </FormProvider>
);

type Props = TextFieldProps & {
  name: string;
  /** Names what is wrong with the text, if anything is. */
  check: (text: string, values: FieldValues) => TextKey | false | undefined;
  /** Fills the placeholders in what `check` names. */
  limits?: Record<string, string>;
  /** Adds separators while the user types forwards. */
  tidy?: (text: string) => string;
  /** The field that a phone's return key moves to. In a browser, Enter always submits. */
  next?: string;
};

export const FormField: FC<Props> = ({name, check, limits, tidy, next, ...props}) => {
  const {t} = useWording();
  const {setFocus} = useFormContext();
  const submit = use(SubmitContext);
  const {field, fieldState} = useController({name, rules: {validate: (text: string, values) => check(text, values) || true}});
  const {ref, value, onBlur, onChange} = field;
  const problem = fieldState.error?.message as TextKey | undefined;
  const following = Platform.OS === 'web' ? undefined : next;
  return (
    <TextField
      ref={ref}
      value={value}
      error={problem && t(problem, limits)}
      enterKeyHint={following ? 'next' : 'done'}
      onBlur={onBlur}
      onChangeText={text => onChange(tidy && text.startsWith(value) ? tidy(text) : text)}
      onSubmitEditing={() => (following ? setFocus(following) : submit?.())}
      {...props}
    />
  );
};
