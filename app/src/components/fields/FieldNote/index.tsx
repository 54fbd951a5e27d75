import type {FC} from 'react';
import styled from 'styled-components/native';

import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {Text} from '../../text/Text';

const Room = styled.View`
  min-height: 22px;
  padding-top: 4px;
`;

/** A field's error or hint, in room that is kept for it so that the form does not jump. */
export const FieldNote: FC<{id?: string; error?: string; hint?: string}> = ({id, error, hint}) => {
  useAnnouncement(error);
  return (
    <Room id={id}>
      {error ? (
        <Text key="error" role="alert" size={12} tone="bad">
          {error}
        </Text>
      ) : (
        hint && (
          <Text size={12} tone="muted">
            {hint}
          </Text>
        )
      )}
    </Room>
  );
};
