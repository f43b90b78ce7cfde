import { maker } from '@vos/domain/maker';
import { buffer } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';
import type { FileResponse } from '../../../http/router';
import { buildContent, type CertificateContent, type Fact } from './build-content';
import type { Certificate } from './find-certificate';
import { registerFonts, toPrintableText } from './fonts';

// Lengths are in points, on an A4 page.
const PAGE_WIDTH = 595.28;
const MARGIN = 48;
const CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN;
const HEADER_HEIGHT = 150;
const PANEL_HEIGHT = 66;
const PANEL_PADDING = 16;
const LABEL_WIDTH = 160;
const SECTION_GAP = 22;
const ROW_PADDING = 7.5;

const PANEL_COLOUR = '#F4F4F2';
const RULE_COLOUR = '#DDDFE1';

const TEXT_STYLES = {
  issuer: { font: 'bold', size: 14, colour: '#FFFFFF' },
  title: { font: 'bold', size: 27, colour: '#FFFFFF' },
  reference: { font: 'regular', size: 13, colour: '#FFFFFF' },
  highlight: { font: 'bold', size: 16, colour: '#14171A' },
  heading: { font: 'bold', size: 13, colour: maker.accent.light },
  label: { font: 'regular', size: 10.5, colour: '#565D65' },
  value: { font: 'regular', size: 10.5, colour: '#14171A' },
};

function setStyle(document: PDFKit.PDFDocument, style: keyof typeof TEXT_STYLES) {
  const { font, size, colour } = TEXT_STYLES[style];
  return document.font(font).fontSize(size).fillColor(colour);
}

function drawHeader(document: PDFKit.PDFDocument, content: CertificateContent): void {
  document.rect(0, 0, PAGE_WIDTH, HEADER_HEIGHT).fill(maker.accent.light);
  setStyle(document, 'issuer').text(content.issuer).moveDown(0.3);
  setStyle(document, 'title').text(content.title);
  setStyle(document, 'reference').text(content.reference);
  document.y = HEADER_HEIGHT;
}

function drawHighlights(document: PDFKit.PDFDocument, facts: Fact[]): void {
  const top = document.y + SECTION_GAP;
  const columnWidth = (CONTENT_WIDTH - 2 * PANEL_PADDING) / facts.length;
  document.roundedRect(MARGIN, top, CONTENT_WIDTH, PANEL_HEIGHT, 8).fill(PANEL_COLOUR);

  for (const [index, { label, value }] of facts.entries()) {
    const left = MARGIN + PANEL_PADDING + index * columnWidth;
    setStyle(document, 'label').text(label, left, top + PANEL_PADDING);
    setStyle(document, 'highlight').text(value, left, document.y + 3);
  }
  document.y = top + PANEL_HEIGHT;
}

async function drawSection(
  document: PDFKit.PDFDocument,
  heading: string,
  facts: Fact[],
): Promise<void> {
  setStyle(document, 'heading').text(heading, MARGIN, document.y + SECTION_GAP);

  for (const { label, value } of facts) {
    const text = toPrintableText(value);
    if (text === '') continue;
    // Shaping is synchronous, so waiting requests are served between rows.
    await setImmediate();
    const ruleY = document.y + ROW_PADDING;
    document.rect(MARGIN, ruleY, CONTENT_WIDTH, 0.5).fill(RULE_COLOUR);
    setStyle(document, 'label').text(label, MARGIN, ruleY + ROW_PADDING);
    setStyle(document, 'value').text(text, MARGIN + LABEL_WIDTH, ruleY + ROW_PADDING);
  }
}

export async function renderCertificate(certificate: Certificate): Promise<FileResponse> {
  // Loaded on first use: pdfkit adds 200 ms to the start of every server and operator command.
  const { default: PDFDocument } = await import('pdfkit');
  const content = buildContent(certificate);
  const document = new PDFDocument({
    size: 'A4',
    margin: MARGIN,
    lang: certificate.owner.language,
    info: { Title: `${content.title} ${certificate.number}`, Author: content.issuer },
  });
  await registerFonts(document);

  drawHeader(document, content);
  drawHighlights(document, content.highlights);
  for (const { heading, facts } of content.sections) await drawSection(document, heading, facts);
  setStyle(document, 'label').text(content.terms, MARGIN, document.y + SECTION_GAP, { lineGap: 2 });
  document.end();

  return { fileName: `${certificate.number}.pdf`, content: await buffer(document) };
}
