import { execFileSync } from 'node:child_process';

const EXTRACT_SCRIPT = `
  import { buffer } from 'node:stream/consumers';
  import { extractText } from 'unpdf';
  const { text, totalPages } = await extractText(new Uint8Array(await buffer(process.stdin)));
  console.log(JSON.stringify({ text: text.join(), pageCount: totalPages }));`;

/** Runs PDF.js in a child process, since jest 29 cannot import it as an ES module. */
export function readPdf(content) {
  const output = execFileSync(process.execPath, ['--input-type=module', '--eval', EXTRACT_SCRIPT], {
    input: content,
  });
  return JSON.parse(output);
}
