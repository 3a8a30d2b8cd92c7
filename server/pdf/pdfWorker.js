// Runs on a worker thread, so that laying out a PDF never delays other requests.
import { fileURLToPath } from 'node:url';
import cloneDeepWith from 'lodash-es/cloneDeepWith.js';
import pdfmake from 'pdfmake';
import { layOutDocument } from './documentLayout.js';
import { toPrintableText } from './printableText.js';

const getFontPath = name =>
  fileURLToPath(new URL(`../../src/assets/fonts/${name}.ttf`, import.meta.url));
const FONT_PATHS = {
  normal: getFontPath('Inter-Regular'),
  bold: getFontPath('Inter-Bold'),
};

pdfmake.setFonts({ Inter: FONT_PATHS });
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy(path => Object.values(FONT_PATHS).includes(path));

const prepareValue = (value, key) => {
  if (key === 'drawing') {
    return value;
  }
  if (typeof value === 'string') {
    return toPrintableText(value);
  }
  // A Buffer arrives from the main thread as a plain Uint8Array.
  return value instanceof Uint8Array ? Buffer.from(value) : undefined;
};

export default description =>
  pdfmake
    .createPdf(layOutDocument(cloneDeepWith(description, prepareValue)))
    .getBuffer();
