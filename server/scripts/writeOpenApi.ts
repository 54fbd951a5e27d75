import {writeFile} from 'node:fs/promises';

import {OPEN_API_DOCUMENTS} from './openApi';

for (const {path, text} of OPEN_API_DOCUMENTS) await writeFile(path, text);
