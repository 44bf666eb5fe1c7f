import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { create as parseFont } from 'fontkit';
import { UserError } from '../../userError.js';
import { accessFile } from './arguments.js';

const RIGHT_TO_LEFT_PATTERN = /[\p{Script=Arabic}\p{Script=Hebrew}\p{Script=Nko}]/gu;

// A line is laid out in one direction, so text with both would print partly reversed.
function hasMixedDirections(text) {
  const otherText = text.replace(RIGHT_TO_LEFT_PATTERN, '');
  return otherText !== text && /[\p{L}\p{N}]/u.test(otherText);
}

async function loadFont(path) {
  const bytes = await accessFile(path, readFile);
  try {
    return { path, codePoints: new Set(parseFont(bytes).characterSet.values()) };
  } catch {
    throw new UserError(`${path} is not a .ttf or .otf file with one font.`);
  }
}

function loadBundledFont(name) {
  return loadFont(fileURLToPath(import.meta.resolve(`dejavu-fonts-ttf/ttf/${name}.ttf`)));
}

/** Returns `{ regular, bold }`, each a list of fonts in order of preference. */
export async function loadCardFonts(fallbackFontPath) {
  const regular = [await loadBundledFont('DejaVuSans')];
  if (fallbackFontPath) regular.push(await loadFont(fallbackFontPath));
  return { regular, bold: [await loadBundledFont('DejaVuSans-Bold'), ...regular] };
}

/** Returns the first of `fonts` that prints all of `text` correctly, or undefined. */
export function findFont(fonts, text) {
  if (hasMixedDirections(text)) return undefined;
  return fonts.find(({ codePoints }) =>
    [...text].every((character) => codePoints.has(character.codePointAt(0))),
  );
}
