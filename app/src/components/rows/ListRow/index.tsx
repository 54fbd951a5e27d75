import type {FC, ReactNode} from 'react';
import styled, {css} from 'styled-components/native';

import {ChevronRightIcon, type Icon} from '../../../assets/icons';
import {type Tone, tones} from '../../../styles/colours';
import {GUTTER} from '../../../styles/metrics';
import {Touchable, type TouchableProps} from '../../buttons/Touchable';
import {Spread} from '../../containers/Layout';
import {Text} from '../../text/Text';
import {Disc, Glyph} from '../../views/Glyph';

const shape = css`
  min-height: 58px;
  padding: 9px ${GUTTER}px;
  flex-direction: row;
  align-items: center;
  gap: 12px;
`;

const Still = styled.View`
  ${shape}
`;

const Pressed = styled(Touchable)`
  ${shape}
  outline-offset: -2px;
`;

const Marker = styled.View`
  position: absolute;
  top: 0;
  bottom: 0;
  left: 0;
  width: 4px;
  background-color: ${tones.link};
`;

const Middle = styled(Spread)`
  flex: 1;
`;

const Words = styled.View`
  flex-grow: 1;
  width: 45%;
`;

const Value = styled.View`
  max-width: 100%;
  margin-left: auto;
  align-items: flex-end;
`;

export type ListRowProps = Partial<TouchableProps> & {
  title: string;
  titleLines?: number;
  detail?: string;
  icon?: Icon;
  value?: ReactNode;
  valueTone?: Tone;
  valueDetail?: string;
  valueDetailTone?: Tone;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** The row whose detail is open beside the list. */
  isCurrent?: boolean;
};

export const ListRow: FC<ListRowProps> = ({
  title,
  titleLines,
  detail,
  icon,
  value,
  valueTone,
  valueDetail,
  valueDetailTone = 'muted',
  leading,
  trailing,
  isCurrent,
  onPress,
  ...props
}) => {
  const content = (
    <>
      {isCurrent && <Marker />}
      {leading}
      {icon && (
        <Disc $size={40}>
          <Glyph icon={icon} />
        </Disc>
      )}
      <Middle>
        <Words>
          <Text strong numberOfLines={titleLines}>
            {title}
          </Text>
          {!!detail && (
            <Text size={12} tone="muted">
              {detail}
            </Text>
          )}
        </Words>
        {value !== undefined && (
          <Value>
            {typeof value === 'string' ? (
              <Text strong tone={valueTone}>
                {value}
              </Text>
            ) : (
              value
            )}
            {valueDetail && (
              <Text size={12} tone={valueDetailTone}>
                {valueDetail}
              </Text>
            )}
          </Value>
        )}
      </Middle>
      {trailing ?? (onPress && !leading && value === undefined && <Glyph icon={ChevronRightIcon} tone="muted" />)}
    </>
  );
  return onPress ? (
    <Pressed onPress={onPress} aria-current={isCurrent} {...props}>
      {content}
    </Pressed>
  ) : (
    <Still accessible>{content}</Still>
  );
};
