import type {FC, PropsWithChildren, ReactNode} from 'react';
import type {ScrollViewProps} from 'react-native';
import styled from 'styled-components/native';

import {useLayout} from '../../../hooks/useLayout';
import {surfaces} from '../../../styles/colours';
import {FORM_WIDTH, GUTTER, PAGE_WIDTH} from '../../../styles/metrics';
import {KeyboardScroll} from '../Keyboard';
import {Ground, Stack} from '../Layout';

const Content = styled(Stack)<{$width: number; $gutter: number}>`
  flex-grow: 1;
  align-self: center;
  width: 100%;
  max-width: ${({$width, $gutter}) => $width + 2 * $gutter}px;
  padding: ${({$gutter}) => $gutter - 16}px ${({$gutter}) => $gutter}px ${GUTTER}px;
`;

const FixedContent = styled(Content)`
  flex: 1;
  padding-bottom: 0;
`;

const PinnedFooter = styled(Stack)`
  align-self: center;
  width: 100%;
  max-width: ${FORM_WIDTH + 2 * GUTTER}px;
  padding: 12px ${GUTTER}px ${GUTTER}px;
  background-color: ${surfaces.page};
`;

const GROW = {flexGrow: 1};
const HUG = {flexGrow: 0};

export type PageProps = PropsWithChildren<{
  /** The screen's actions. Always in view: at the bottom of a phone, and right under the content on a wide screen. On a short one they scroll. */
  footer?: ReactNode;
  /** Takes the whole width instead of a form's. */
  isBroad?: boolean;
  /** For content that scrolls by itself. */
  isFixed?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
}>;

export const Page: FC<PageProps> = ({footer, isBroad, isFixed, refreshControl, children}) => {
  const {isWide, isShort, gutter} = useLayout();
  const size = {$width: isBroad ? PAGE_WIDTH : FORM_WIDTH, $gutter: gutter};
  const isPinned = !isShort;
  return (
    <Ground>
      {isFixed ? (
        <FixedContent {...size} $gap={0}>
          {children}
        </FixedContent>
      ) : (
        <KeyboardScroll
          style={isWide && footer ? HUG : undefined}
          contentContainerStyle={GROW}
          refreshControl={refreshControl}
          footer={isPinned && footer && <PinnedFooter $gap={12}>{footer}</PinnedFooter>}>
          <Content {...size}>
            {children}
            {!isPinned && footer && <Stack $gap={12}>{footer}</Stack>}
          </Content>
        </KeyboardScroll>
      )}
    </Ground>
  );
};
