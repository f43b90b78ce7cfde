import { build } from 'esbuild';
import manifest from './package.json' with { type: 'json' };

await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['src/main.ts', 'src/cli.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  charset: 'utf8',
  sourcemap: true,
  sourcesContent: false,
  // @vos/domain is TypeScript source, so it is inlined. Other packages load from node_modules.
  external: Object.keys(manifest.dependencies).filter((name) => name !== '@vos/domain'),
  logLevel: 'info',
});
