import type {ComponentPropsWithRef, FC} from 'react';
import {type Text as NativeText, Platform} from 'react-native';
import styled from 'styled-components/native';

import {speakable} from '../../../localization/speakable';
import {useWording} from '../../../providers/WordingProvider';
import {type Tone, tones} from '../../../styles/colours';
import {lettering, type TextSize} from '../../../styles/typography';

type Alignment = 'left' | 'center' | 'right';

const Letters = styled.Text<{$size: TextSize; $tone: Tone; $strong?: boolean; $align: Alignment}>`
  ${({$size, $strong}) => lettering($size, $strong)}
  flex-shrink: 1;
  max-width: 100%;
  color: ${({$tone}) => tones[$tone]};
  text-align: ${({$align}) => $align};
`;

export type TextProps = ComponentPropsWithRef<typeof NativeText> & {size?: TextSize; tone?: Tone; strong?: boolean; align?: Alignment; tabIndex?: -1};

/** A browser takes a label only on an image, which it then calls one. That is worth it for a mask; amounts are left to the page's language. */
const NEEDS_SAYING = Platform.OS === 'web' ? /•/ : /[•₹]/;

export const Text: FC<TextProps> = ({size = 14, tone = 'plain', strong, align = 'left', ...props}) => {
  const wording = useWording();
  const {children} = props;
  const said = typeof children === 'string' &&
    NEEDS_SAYING.test(children) && {'aria-label': speakable(wording, children), role: Platform.select({web: 'img' as const})};
  return <Letters $size={size} $tone={tone} $strong={strong} $align={align} {...said} {...props} />;
};

export const Heading: FC<TextProps> = props => <Text role="heading" aria-level={2} size={16} strong {...props} />;
