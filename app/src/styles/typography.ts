import {Poppins_400Regular} from '@expo-google-fonts/poppins/400Regular';
import {Poppins_600SemiBold} from '@expo-google-fonts/poppins/600SemiBold';

export const FONT_FILES = {Poppins_400Regular, Poppins_600SemiBold};

const LINE_HEIGHTS = {36: 54, 28: 38, 24: 34, 16: 24, 14: 21, 12: 18} as const;

export type TextSize = keyof typeof LINE_HEIGHTS;

export const lettering = (size: TextSize, strong?: boolean): string =>
  `font-family: ${strong ? 'Poppins_600SemiBold' : 'Poppins_400Regular'}; font-size: ${size}px; line-height: ${LINE_HEIGHTS[size]}px;`;
