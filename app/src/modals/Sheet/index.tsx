import type {FC, PropsWithChildren} from 'react';
import {ScrollView} from 'react-native';
import styled from 'styled-components/native';

import {Overlay} from './Overlay';
import {Stack} from '../../components/containers/Layout';
import {Heading, Text} from '../../components/text/Text';
import {useAnnouncement} from '../../hooks/useAnnouncement';

const Header = styled(Heading)`
  flex-shrink: 0;
  padding: 20px 18px 6px;
`;

const Body = styled(Stack)`
  padding: 4px 18px 20px;
`;

type Props = PropsWithChildren<{title: string; text?: string; onDismiss: () => void}>;

/** A light panel over the screen, shown for as long as it is rendered. */
export const Sheet: FC<Props> = ({title, text, onDismiss, children}) => {
  useAnnouncement(title);
  return (
    <Overlay title={title} header={<Header tone="onLight">{title}</Header>} onDismiss={onDismiss}>
      <ScrollView alwaysBounceVertical={false}>
        <Body>
          {text && <Text tone="onLight">{text}</Text>}
          {children}
        </Body>
      </ScrollView>
    </Overlay>
  );
};
