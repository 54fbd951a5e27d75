import {plainText} from '@saakh/core';

/** Lower case, without accents, spaces or the punctuation that people leave out: `cafe dsouza` finds `Café D’Souza`. */
export const searchKey = (text: string): string =>
  plainText(text)
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|[ '’.,-]/g, '');
