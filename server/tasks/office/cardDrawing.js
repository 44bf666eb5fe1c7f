import QRCode from 'qrcode';
import { cleanText } from '../import/cellText.js';
import { findFont } from './cardFonts.js';

// All lengths are in points. A card has the size of a bank card, 85.6 by 54 mm.
export const CARD_WIDTH_PT = 243;
export const CARD_HEIGHT_PT = 153;

const PADDING = 12;
const QR_SIZE = 120;
const QR_QUIET_ZONE_MODULES = 4;
const TEXT_WIDTH = CARD_WIDTH_PT - QR_SIZE - PADDING;
const MIN_FONT_SIZE = 5;
const CUT_MARK_OFFSET = 2;
const CUT_MARK_LENGTH = 8;

function drawCutMarks(document) {
  const corners = [0, CARD_WIDTH_PT].flatMap((x) => [0, CARD_HEIGHT_PT].map((y) => ({ x, y })));
  const [start, end] = [CUT_MARK_OFFSET, CUT_MARK_OFFSET + CUT_MARK_LENGTH];
  for (const { x, y } of corners) {
    const directionX = x === 0 ? -1 : 1;
    const directionY = y === 0 ? -1 : 1;
    document.moveTo(x + directionX * start, y).lineTo(x + directionX * end, y);
    document.moveTo(x, y + directionY * start).lineTo(x, y + directionY * end);
  }
  document.stroke();
}

function drawQrCode(document, token) {
  const { modules } = QRCode.create(token, { errorCorrectionLevel: 'Q' });
  document
    .save()
    .translate(CARD_WIDTH_PT - QR_SIZE, (CARD_HEIGHT_PT - QR_SIZE) / 2)
    .scale(QR_SIZE / (modules.size + 2 * QR_QUIET_ZONE_MODULES))
    .translate(QR_QUIET_ZONE_MODULES, QR_QUIET_ZONE_MODULES);
  for (let row = 0; row < modules.size; row += 1) {
    for (let column = 0; column < modules.size; column += 1) {
      if (modules.get(row, column)) document.rect(column, row, 1, 1);
    }
  }
  document.fill().restore();
}

/** Draws `text` at the largest size up to `maxSize` that fits. Returns false if no font can. */
function drawText(document, { text, fonts, y, height, maxSize, width = TEXT_WIDTH }) {
  const cleanedText = cleanText(text);
  const font = findFont(fonts, cleanedText);
  if (!font) return false;

  // Given `features`, pdfkit shapes whole lines, which keeps right-to-left words in order.
  const options = { width, features: [] };
  const words = cleanedText.split(/(?<=[ -])/);
  const isFitting = () =>
    words.every((word) => document.widthOfString(word) <= width) &&
    document.heightOfString(cleanedText, { width }) <= height;
  document.font(font.path);
  for (let size = maxSize; size >= MIN_FONT_SIZE; size -= 1) {
    document.fontSize(size);
    if (isFitting()) break;
  }
  document.text(cleanedText, PADDING, y, { ...options, height, ellipsis: true });
  return true;
}

/**
 * Draws one card with its top left corner at the origin. Returns the texts that no font can print;
 * the card has a blank line for each.
 */
export function drawCard(document, card, { regular, bold }) {
  document.lineWidth(0.4);
  drawCutMarks(document);
  drawQrCode(document, card.qrToken);

  // The caption is outside the cut marks, so that a lost card does not show where a child waits.
  const caption = card.routeName ? `${card.routeName} · ${card.stopName}` : 'No route';
  const captionBox = { y: -11, height: 9, width: CARD_WIDTH_PT - 2 * PADDING };
  drawText(document, { text: caption, fonts: regular, maxSize: 7, ...captionBox });

  const gradeText = card.grade && `Grade ${card.grade}`;
  const fields = [
    { text: card.fullName, fonts: bold, y: 16, height: 68, maxSize: 14 },
    { text: card.schoolName, fonts: regular, y: 88, height: 25, maxSize: 9 },
    { text: gradeText, fonts: regular, y: 115, height: 12, maxSize: 9 },
    { text: `ID ${card.id}`, fonts: regular, y: 130, height: 12, maxSize: 7 },
  ];
  const omittedTexts = [];
  for (const field of fields) {
    if (drawText(document, field)) continue;
    const lineY = field.y + field.height - 2;
    document.moveTo(PADDING, lineY).lineTo(TEXT_WIDTH, lineY).stroke();
    omittedTexts.push(field.text);
  }
  return omittedTexts;
}
