import { writeFile } from 'node:fs/promises';
import QRCode from 'qrcode';

const WIDTH = 640;
const HEIGHT = 480;
const MODULE_PIXELS = 6;
const DARK_LUMA = 16;
const LIGHT_LUMA = 235;
const NEUTRAL_CHROMA = 128;

function drawQrLuma(text) {
  const { modules } = QRCode.create(text);
  const left = (WIDTH - modules.size * MODULE_PIXELS) / 2;
  const top = (HEIGHT - modules.size * MODULE_PIXELS) / 2;
  const luma = Buffer.alloc(WIDTH * HEIGHT, LIGHT_LUMA);
  for (let y = 0; y < modules.size * MODULE_PIXELS; y += 1) {
    for (let x = 0; x < modules.size * MODULE_PIXELS; x += 1) {
      const isDark = modules.get(Math.floor(y / MODULE_PIXELS), Math.floor(x / MODULE_PIXELS));
      if (isDark) luma[(top + y) * WIDTH + left + x] = DARK_LUMA;
    }
  }
  return luma;
}

/** Writes a one-frame Y4M video of a QR code, which Chromium's fake camera plays in a loop. */
export async function writeQrVideo(path, text) {
  const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`);
  const chroma = Buffer.alloc((WIDTH * HEIGHT) / 2, NEUTRAL_CHROMA);
  await writeFile(path, Buffer.concat([header, drawQrLuma(text), chroma]));
}
