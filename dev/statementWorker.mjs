// A worker thread does not inherit the loader that runs TypeScript from source.
import {tsImport} from 'tsx/esm/api';

export default (await tsImport('@saakh/server/statements/pdf/drawStatement', import.meta.url)).default;
