import {readFileSync} from 'node:fs';

import {expect, test} from 'vitest';

import {OPEN_API_DOCUMENTS} from './openApi';

test('the OpenAPI documents are as the schemas would write them; if not, run npm run fix:openapi', () => {
  expect(OPEN_API_DOCUMENTS.filter(({path, text}) => readFileSync(path, 'utf8') !== text).map(({path}) => path)).toEqual([]);
});
