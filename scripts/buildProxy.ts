import path from 'node:path';
import { buildSync } from 'esbuild';

const PROXY_DIRECTORY = path.join(__dirname, '../proxy');

/** Bundles the proxy, its dependencies, the ZIP table and the crisis-line bundle into one file. */
const [outputPath = path.join(PROXY_DIRECTORY, 'dist/proxy.cjs')] = process.argv.slice(2);
buildSync({
  entryPoints: [path.join(PROXY_DIRECTORY, 'main.ts')],
  outfile: outputPath,
  bundle: true,
  platform: 'node',
  target: 'node20',
  logLevel: 'warning',
});
console.log(`Built ${outputPath}`);
