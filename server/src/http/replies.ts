import {promisify} from 'node:util';
import {gzip} from 'node:zlib';

import type {Context} from 'hono';
import {accepts} from 'hono/accepts';

/** Below this, a slow network would gain less than 20 ms. */
const WORTH_COMPRESSING = 4096;

const compress = promisify(gzip);

/** Compresses here because Hono's middleware, which cannot see a body's length, would stream every small reply through zlib too. */
export const reply = async (c: Context, status: 200 | 202, type: string, content: string | Uint8Array<ArrayBuffer>): Promise<Response> => {
  const isLongText = typeof content === 'string' && content.length > WORTH_COMPRESSING;
  if (!isLongText || accepts(c, {header: 'Accept-Encoding', supports: ['gzip'], default: 'identity'}) !== 'gzip') {
    return new Response(content, {status, headers: {'content-type': type}});
  }
  return new Response(await compress(content), {status, headers: {'content-type': type, 'content-encoding': 'gzip'}});
};
