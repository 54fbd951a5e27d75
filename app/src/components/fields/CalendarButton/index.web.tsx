import {type FC, useRef} from 'react';
import styled from 'styled-components/native';

import type {CalendarButtonProps} from '.';
import {CalendarIcon} from '../../../assets/icons';
import {IconButton} from '../../buttons/TextButton';

const Anchor = styled.View`
  position: absolute;
  bottom: 0;
  height: 0;
  overflow: hidden;
`;

/** Opens the browser's own date picker, from an input that is otherwise out of sight. */
export const CalendarButton: FC<CalendarButtonProps> = ({label, startAt, onPick}) => {
  const input = useRef<HTMLInputElement>(null);
  const open = (): void => {
    if (input.current) Object.assign(input.current, {value: startAt()}).showPicker();
  };
  return (
    <>
      <IconButton icon={CalendarIcon} tone="muted" label={label} onPress={open} />
      <Anchor aria-hidden>
        <input ref={input} type="date" tabIndex={-1} onChange={({target}) => target.value && onPick(target.value)} />
      </Anchor>
    </>
  );
};
