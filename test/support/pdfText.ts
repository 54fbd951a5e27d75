import {extractText} from 'unpdf';

/** Each page's text, on one line. */
export const pdfPages = async file => (await extractText(new Uint8Array(file))).text.map(page => page.replace(/\s+/g, ' '));
