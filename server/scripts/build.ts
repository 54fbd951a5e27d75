import {cp, readdir, readFile, rm, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {promisify} from 'node:util';
import {brotliCompress, gzip} from 'node:zlib';

import {build} from 'esbuild';

import manifest from '../package.json' with {type: 'json'};

const inServer = (path: string): string => join(import.meta.dirname, '..', path);

await rm(inServer('dist'), {recursive: true, force: true});
await build({
  entryPoints: ['main', 'threads/requests', 'threads/jobs', 'statements/pdf/drawStatement'].map(name => inServer(`src/${name}.ts`)),
  entryNames: '[name]',
  outdir: inServer('dist'),
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  external: Object.keys(manifest.dependencies).filter(name => name !== '@saakh/core'),
});
await cp(inServer('migrations'), inServer('dist/migrations'), {recursive: true});

// The web build is compressed here, once and at the highest level, for the server to send as it is.
const webBuild = inServer('../app/dist');
const compressible = (await readdir(webBuild, {recursive: true})).filter(name => /\.(js|html|css|ttf|ico|svg)$/.test(name));
await Promise.all(
  compressible.map(async name => {
    const content = await readFile(join(webBuild, name));
    await writeFile(join(webBuild, `${name}.br`), await promisify(brotliCompress)(content));
    await writeFile(join(webBuild, `${name}.gz`), await promisify(gzip)(content, {level: 9}));
  }),
);
