// Bundles the voice intent for JavaScriptCore. The script defines the global `HanjulVoiceIntent`.
import { fileURLToPath } from 'node:url';
import { buildSync } from 'esbuild';

const outputFile = process.argv[2];
if (!outputFile) {
  console.error('Usage: node scripts/bundle-voice-intent.mjs <output file>');
  process.exit(2);
}

buildSync({
  entryPoints: [fileURLToPath(new URL('../src/voice-intent.ts', import.meta.url))],
  outfile: outputFile,
  bundle: true,
  minify: true,
  format: 'iife',
  globalName: 'HanjulVoiceIntent',
  target: 'safari17',
});
