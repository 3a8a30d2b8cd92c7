// Reads PDFs back with PDF.js.
import { extractImages, extractText, getDocumentProxy } from 'unpdf';

/** Resolves to the text of each page, with whitespace collapsed. */
export const readPdfPages = async content => {
  const { text } = await extractText(new Uint8Array(content));
  return text.map(pageText => pageText.replace(/\s+/g, ' '));
};

export const readPdfText = async content =>
  (await readPdfPages(content)).join(' ');

/** Resolves to the `{ width, height }` of every embedded image, in page order. */
export const listPdfImageSizes = async content => {
  const pdf = await getDocumentProxy(new Uint8Array(content));
  const images = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    images.push(...(await extractImages(pdf, pageNumber)));
  }
  return images.map(({ width, height }) => ({ width, height }));
};
