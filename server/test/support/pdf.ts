import { range } from 'es-toolkit';
import { extractText, getDocumentProxy } from 'unpdf';

interface TextItem {
  str: string;
  width: number;
  transform: [a: number, b: number, c: number, d: number, x: number, y: number];
}

function openPdf(bytes: Buffer) {
  return getDocumentProxy(new Uint8Array(bytes));
}

/** The text of every page, with each run of white space as one space. */
export async function readPdfText(bytes: Buffer) {
  const { text: pageTexts } = await extractText(await openPdf(bytes));
  return pageTexts.join(' ').replace(/\s+/g, ' ');
}

/** By page, each piece of text with its position in points from the bottom left corner. */
export async function readPdfTextItems(bytes: Buffer) {
  const pdf = await openPdf(bytes);
  return Promise.all(
    range(pdf.numPages).map(async (pageIndex) => {
      const page = await pdf.getPage(pageIndex + 1);
      const { items } = (await page.getTextContent()) as { items: TextItem[] };
      return items.map(({ str, width, transform }) => ({
        str,
        width,
        x: transform[4],
        y: transform[5],
      }));
    }),
  );
}

/** Pages, properties and bookmarks, without white space, so that a wrapped word is found whole. */
export async function readSearchablePdfText(bytes: Buffer) {
  const pdf = await openPdf(bytes);
  const metadata = JSON.stringify([await pdf.getMetadata(), await pdf.getOutline()]);
  return `${await readPdfText(bytes)}${metadata}`.replace(/\s/g, '');
}

export function countPdfImages(bytes: Buffer) {
  return bytes.toString('latin1').split('/Subtype /Image').length - 1;
}
