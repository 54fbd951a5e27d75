import type {FC, PropsWithChildren} from 'react';
import styled from 'styled-components/native';

import {useLayout} from '../../../hooks/useLayout';
import {surfaces} from '../../../styles/colours';
import {RADIUS} from '../../../styles/metrics';

export const Ground = styled.View`
  flex: 1;
  background-color: ${surfaces.page};
`;

export const Fill = styled.View`
  flex: 1;
`;

export const Stack = styled.View<{$gap?: number; $centred?: boolean}>`
  gap: ${({$gap = 16}) => $gap}px;
  align-items: ${({$centred}) => ($centred ? 'center' : 'stretch')};
`;

export const Row = styled.View<{$gap?: number}>`
  max-width: 100%;
  flex-direction: row;
  align-items: center;
  column-gap: ${({$gap = 12}) => $gap}px;
`;

/** Runs onto more lines when large text needs them. */
export const Wrap = styled(Row)`
  flex-wrap: wrap;
`;

export const Spread = styled(Wrap)`
  justify-content: space-between;
`;

export const Panel = styled(Stack)`
  padding: 16px;
  border-radius: ${RADIUS}px;
  background-color: ${surfaces.panel};
`;

const Abreast = styled.View<{$isWide: boolean}>`
  flex-direction: ${({$isWide}) => ($isWide ? 'row' : 'column')};
  gap: ${({$isWide}) => ($isWide ? 32 : 16)}px;
`;

const Share = styled(Stack)<{$share: number}>`
  ${({$share}) => $share > 0 && `flex: ${$share};`}
`;

/** Side by side on a wide screen, one under the other on a phone. */
export const Columns: FC<PropsWithChildren> = ({children}) => <Abreast $isWide={useLayout().isWide}>{children}</Abreast>;

export const Column: FC<PropsWithChildren<{isMain?: boolean}>> = ({isMain, children}) => {
  const {isWide, isRoomy} = useLayout();
  const share = isMain && isRoomy ? 3 : 2;
  return <Share $share={isWide ? share : 0}>{children}</Share>;
};
