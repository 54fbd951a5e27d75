import {Pool} from 'undici';

import {type Operations, type Port, portOf} from '../ports/port';

type Connection = {url: string; token: string; timeoutMs: number};

const LARGEST_REPLY_BYTES = 2 * 1024 * 1024;

export const httpConnector = <Table extends Operations>(operations: Table, {url, token, timeoutMs}: Connection): Port<Table> => {
  const pool = new Pool(new URL(url).origin, {
    connectTimeout: timeoutMs,
    headersTimeout: timeoutMs,
    bodyTimeout: timeoutMs,
    maxResponseSize: LARGEST_REPLY_BYTES,
  });
  const headers = {authorization: `Bearer ${token}`, 'content-type': 'application/json'};

  return portOf(operations, name => {
    const path = new URL(`${url}/${name}`).pathname;
    return async input => {
      const {statusCode, body} = await pool.request({method: 'POST', path, headers, body: JSON.stringify(input)});
      if (statusCode === 200) return body.json();
      await body.dump();
      throw Object.assign(new Error(`${name} answered ${statusCode}`), {code: `HTTP_${statusCode}`});
    };
  });
};
