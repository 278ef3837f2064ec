import path from 'node:path';
import { build } from 'esbuild';
import { PROJECT_ROOT } from '../generatedAssets';

const CONTENT_SECURITY_POLICY = "default-src 'none'; script-src 'unsafe-inline'";

/** Returns the self-contained HTML page that runs pdf.js in the hidden WebView. */
export async function buildExtractorPage(): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [path.join(PROJECT_ROOT, 'pdf-extractor/main.ts')],
    bundle: true,
    minify: true,
    write: false,
    format: 'iife',
    target: ['chrome103', 'safari16.4'],
    // pdf.js reads import.meta only in Node.
    logOverride: { 'empty-import-meta': 'silent' },
  });
  // esbuild escapes every "</script" in its output.
  const script = outputFiles.map((file) => file.text).join('');
  return [
    '<!doctype html>',
    '<meta charset="utf-8">',
    `<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">`,
    `<script>${script}</script>`,
  ].join('\n');
}
