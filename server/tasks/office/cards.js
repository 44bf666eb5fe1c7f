import { writeFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { PDFDocument } from 'pdfkit';
import { selectCards } from '../../sql/office/students.js';
import { UserError } from '../../userError.js';
import { accessFile } from './arguments.js';
import { CARD_HEIGHT_PT, CARD_WIDTH_PT, drawCard } from './cardDrawing.js';
import { loadCardFonts } from './cardFonts.js';
import { requireRoute, requireSchoolNames, requireStudent } from './lookups.js';

const COLUMN_COUNT = 2;
const ROW_COUNT = 4;
const CARD_GAP = 26;

const { compare: compareText } = new Intl.Collator('en', { numeric: true });

// Students without a route come last.
function compareCards(first, second) {
  return (
    Number(!first.routeName) - Number(!second.routeName) ||
    compareText(first.routeName, second.routeName) ||
    first.stopOrder - second.stopOrder ||
    compareText(first.fullName, second.fullName)
  );
}

async function loadCards(pool, { routeName, schoolName, studentId }) {
  const filter = {};
  if (routeName !== undefined) filter.routeId = (await requireRoute(pool, routeName)).id;
  if (schoolName !== undefined) filter.schoolNames = await requireSchoolNames(pool, schoolName);
  if (studentId !== undefined) filter.studentId = (await requireStudent(pool, studentId)).id;
  const cards = await selectCards(pool, filter);
  if (cards.length === 0) throw new UserError('There is no active student to print a card for.');
  return cards.sort(compareCards);
}

/** Returns the top left corner of the card at `indexOnPage` in a grid centred on `page`. */
function getCardPosition(page, indexOnPage) {
  const [cellWidth, cellHeight] = [CARD_WIDTH_PT + CARD_GAP, CARD_HEIGHT_PT + CARD_GAP];
  const left = (page.width - COLUMN_COUNT * cellWidth + CARD_GAP) / 2;
  const top = (page.height - ROW_COUNT * cellHeight + CARD_GAP) / 2;
  return {
    x: left + (indexOnPage % COLUMN_COUNT) * cellWidth,
    y: top + Math.floor(indexOnPage / COLUMN_COUNT) * cellHeight,
  };
}

/**
 * Writes a PDF with a card for each active student, in route and stop order. `routeName`,
 * `schoolName` and `studentId` are optional filters.
 *
 * @returns `{ cardCount, omissions }`. Each omission is the `{ studentId, text }` of a text that no
 *   font can print.
 */
export async function writeCards(
  pool,
  { outputPath, paperSize = 'letter', fallbackFontPath, onProgress = () => {}, ...filters },
) {
  // The check prevents a mistyped command from overwriting a CSV file.
  if (!/\.pdf$/i.test(outputPath)) throw new UserError("The output file's name must end in .pdf.");
  const cards = await loadCards(pool, filters);
  const fonts = await loadCardFonts(fallbackFontPath);

  const document = new PDFDocument({ autoFirstPage: false, info: { Title: 'Tallybus cards' } });
  const omissions = [];
  for (const [index, card] of cards.entries()) {
    const indexOnPage = index % (COLUMN_COUNT * ROW_COUNT);
    if (indexOnPage === 0) {
      document.addPage({ size: paperSize, margin: 0 });
      onProgress(`Drawing card ${index + 1} of ${cards.length}`);
    }
    const { x, y } = getCardPosition(document.page, indexOnPage);
    document.save().translate(x, y);
    const omittedTexts = drawCard(document, card, fonts);
    document.restore();
    omissions.push(...omittedTexts.map((text) => ({ studentId: card.id, text })));
  }
  document.end();

  const bytes = await buffer(document);
  await accessFile(outputPath, (path) => writeFile(path, bytes, { mode: 0o600 }));
  return { cardCount: cards.length, omissions };
}
