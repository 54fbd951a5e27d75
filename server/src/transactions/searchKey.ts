import {plainText} from '@saakh/core';

/** One ligature can unfold into eighteen letters, and a key has to fit in an index. */
const BEYOND_AN_INDEX = /^(.{600}).+/su;

/** Lower case, without accents, spaces or the punctuation that people leave out: `cafe dsouza` finds `Café D’Souza`. */
export const searchKey = (text: string): string =>
  plainText(text)
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|[ '’.,-]/g, '')
    .replace(BEYOND_AN_INDEX, '$1');
