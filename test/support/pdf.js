// Reads PDFs back with PDF.js.
import { extractText } from 'unpdf';

/** Resolves to the text of each page, with whitespace collapsed. */
export const readPdfPages = async content => {
  const { text } = await extractText(new Uint8Array(content));
  return text.map(pageText => pageText.replace(/\s+/g, ' '));
};

export const readPdfText = async content =>
  (await readPdfPages(content)).join(' ');

// PDF.js cannot decode images on Node 20, and an image's dictionary is never compressed.
export const countPdfImages = content =>
  content.toString('latin1').split('/Subtype /Image').length - 1;
