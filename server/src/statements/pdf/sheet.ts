import {readFileSync} from 'node:fs';
import {createRequire} from 'node:module';

import PDFDocument from 'pdfkit';

export type Sheet = PDFKit.PDFDocument;

/** A4, in points. */
export const PAGE = {width: 595.28, left: 40, inner: 515, top: 40, bottom: 780} as const;

export const INK = {
  text: '#202537',
  muted: '#5A6080',
  rule: '#D5D8E6',
  tint: '#F3F3FA',
  brand: '#4C16AE',
  accent: '#FF9900',
  credit: '#00753A',
  paper: '#FFFFFF',
} as const;

const poppins = (cut: string): Buffer => readFileSync(createRequire(import.meta.url).resolve(`@expo-google-fonts/poppins/${cut}/Poppins_${cut}.ttf`));

/** PDF's own fonts have neither ₹ nor Devanagari. */
const FONTS = {regular: poppins('400Regular'), semibold: poppins('600SemiBold')};

export const newSheet = (info: {Title: string; Author: string}): Sheet =>
  new PDFDocument({size: 'A4', margin: 0, autoFirstPage: false, lang: 'en-IN', displayTitle: true, info})
    .registerFont('regular', FONTS.regular)
    .registerFont('semibold', FONTS.semibold);

export type Pen = {size?: number; strong?: boolean; colour?: string};

const take = (sheet: Sheet, {size = 9, strong}: Pen): Sheet => sheet.font(strong ? 'semibold' : 'regular').fontSize(size);

/** One line, starting at `x` or, with `alignRight`, ending there. */
export const write = (sheet: Sheet, text: string, x: number, y: number, pen: Pen & {alignRight?: boolean} = {}): void => {
  take(sheet, pen).fillColor(pen.colour ?? INK.text);
  sheet.text(text, pen.alignRight ? x - sheet.widthOfString(text) : x, y, {lineBreak: false});
};

/** Each word is shaped in the script of its first letter, so Devanagari joined onto Latin would get its vowel signs in the wrong place. */
const scriptsApart = (text: string): string => text.replace(/(?<=[a-z][^\s\p{L}]*)(?=[\u0904-\u0939])/giu, ' ');

/** Text that wraps at `width`. Returns where it ends. */
export const wrap = (sheet: Sheet, text: string, x: number, y: number, width: number, pen: Pen = {}): number =>
  take(sheet, pen)
    .fillColor(pen.colour ?? INK.text)
    .text(scriptsApart(text), x, y, {width}).y;

export const wrappedHeight = (sheet: Sheet, text: string, width: number): number => take(sheet, {}).heightOfString(scriptsApart(text), {width});

export const rule = (sheet: Sheet, y: number): void => {
  sheet
    .moveTo(PAGE.left, y)
    .lineTo(PAGE.left + PAGE.inner, y)
    .lineWidth(0.5)
    .stroke(INK.rule);
};
