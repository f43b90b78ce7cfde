import { createRequire } from 'node:module';

const FONT_WEIGHTS = { regular: '400Regular', bold: '600SemiBold' };

// The font has a glyph for each of these characters.
const PRINTABLE_TEXT = /^[ -~À-ÿĀāĪīŚśŪū\p{Script=Devanagari}\p{Join_Control}।–—‘’“”₹®™]*$/u;

// pdfkit shapes a word by its first script, so it would misplace the vowel sign in "Mr.किरण".
const LATIN_BEFORE_DEVANAGARI = /(\p{Script=Latin}[\p{P}\d]*)(?=\p{Script=Devanagari})/gu;

export function registerFonts(document: PDFKit.PDFDocument): void {
  const require = createRequire(import.meta.url);
  for (const [name, weight] of Object.entries(FONT_WEIGHTS)) {
    const file = `@expo-google-fonts/noto-sans-devanagari/${weight}/NotoSansDevanagari_${weight}.ttf`;
    document.registerFont(name, require.resolve(file));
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
