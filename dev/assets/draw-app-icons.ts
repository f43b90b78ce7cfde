import { maker } from '@vos/domain/maker';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

// Draws the PNG files of mobile/assets. The emblem is a wheel around two waves, 100 units wide.

const EMBLEM = `
  <g fill="none" stroke="white" stroke-width="8" stroke-linecap="round">
    <circle r="46" />
    <path d="M-27 -8 C-18 -23 -8 -20 0 -11 S18 1 27 -14" />
    <path d="M-27 14 C-18 -1 -8 2 0 11 S18 23 27 8" />
  </g>`;

function drawEmblem(sizePixels: number, canvasUnits: number) {
  const viewBox = [-canvasUnits / 2, -canvasUnits / 2, canvasUnits, canvasUnits].join(' ');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePixels}" height="${sizePixels}" viewBox="${viewBox}">${EMBLEM}</svg>`;
  return sharp(Buffer.from(svg)).png({ compressionLevel: 9 });
}

function getAssetPath(fileName: string): string {
  return fileURLToPath(new URL(`../../mobile/assets/${fileName}`, import.meta.url));
}

// The App Store refuses an icon with an alpha channel.
await drawEmblem(1024, 150)
  .flatten({ background: maker.accent.light })
  .toFile(getAssetPath('icon.png'));
// Android masks all but the central 61% of an adaptive icon.
await drawEmblem(1024, 220).toFile(getAssetPath('emblem.png'));
await drawEmblem(96, 110).toFile(getAssetPath('notification-icon.png'));
