import type { Font, FontCollection } from 'fontkit';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

const FONT_WEIGHTS = { regular: '400Regular', bold: '600SemiBold' };

// The font has a glyph for each of these characters.
const PRINTABLE_TEXT = /^[ -~À-ÿĀāĪīŚśŪū\p{Script=Devanagari}\p{Join_Control}।–—‘’“”₹®™]*$/u;

// pdfkit shapes a word by its first script, so it would misplace the vowel sign in "Mr.किरण".
const LATIN_BEFORE_DEVANAGARI = /(\p{Script=Latin}[\p{P}\d]*)(?=\p{Script=Devanagari})/gu;

// Shared by all certificates: parsing the shaping tables costs more than drawing a page.
const fontsByWeight = new Map<string, Font | FontCollection>();

export async function registerFonts(document: PDFKit.PDFDocument): Promise<void> {
  const { create: parseFont } = await import('fontkit');
  for (const [name, weight] of Object.entries(FONT_WEIGHTS)) {
    const file = `@expo-google-fonts/noto-sans-devanagari/${weight}/NotoSansDevanagari_${weight}.ttf`;
    const path = createRequire(import.meta.url).resolve(file);
    const font = fontsByWeight.get(weight) ?? parseFont(await readFile(path));
    fontsByWeight.set(weight, font);
    // pdfkit accepts a parsed font, which its type declarations omit.
    document.registerFont(name, font as unknown as Buffer);
  }
}

/** Returns `text` as one paragraph, or an empty string if the font would draw boxes for it. */
export function toPrintableText(text: string): string {
  const paragraph = text
    .normalize('NFC')
    .replace(LATIN_BEFORE_DEVANAGARI, '$1 ')
    .replace(/\s+/g, ' ')
    .trim();
  return PRINTABLE_TEXT.test(paragraph) ? paragraph : '';
}
