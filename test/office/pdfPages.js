import { readFile } from 'node:fs/promises';
import { PDFiumLibrary } from '@hyzyla/pdfium';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm';

const PIXELS_PER_POINT = 2;

// Without wasmBinary, the decoder downloads its WebAssembly module.
const wasmUrl = new URL(import.meta.resolve('zxing-wasm/full/zxing_full.wasm'));
prepareZXingModule({ overrides: { wasmBinary: await readFile(wasmUrl) } });

function compareReadingOrder({ position: first }, { position: second }) {
  const isSameRow = first.topLeft.y < second.bottomLeft.y && second.topLeft.y < first.bottomLeft.y;
  return isSameRow ? first.topLeft.x - second.topLeft.x : first.topLeft.y - second.topLeft.y;
}

async function decodeQrCodes(page) {
  const { data, width, height } = await page.render({ scale: PIXELS_PER_POINT, render: 'bitmap' });
  const barcodes = await readBarcodes({ data, width, height }, { formats: ['QRCode'] });
  return barcodes.sort(compareReadingOrder).map((barcode) => barcode.text);
}

/** Renders a PDF. Returns `{ text, codes, width }` for each page, with codes in reading order. */
export async function readPdfPages(path) {
  const library = await PDFiumLibrary.init();
  const document = await library.loadDocument(await readFile(path));
  const pages = [];
  for (const page of document.pages()) {
    pages.push({
      text: page.getText().replace(/\s+/g, ' '),
      width: Math.round(page.getOriginalSize().originalWidth),
      codes: await decodeQrCodes(page),
    });
  }
  document.destroy();
  library.destroy();
  return pages;
}
