import { execFileSync } from 'node:child_process';

/** Reads a PDF's page count, page size and text with poppler. Whitespace becomes single spaces. */
export function readPdf(content) {
  const runTool = (tool, ...options) => execFileSync(tool, options, { input: content }).toString();
  const info = runTool('pdfinfo', '-');
  const pageTexts = runTool('pdftotext', '-raw', '-', '-')
    .split('\f')
    .slice(0, -1)
    .map((text) => text.replace(/\s+/g, ' ').trim());
  return {
    pageCount: Number(info.match(/Pages:\s+(\d+)/)[1]),
    pageSize: info.match(/Page size:\s+(\d+ x \d+)/)[1],
    pageTexts,
    text: pageTexts.join(' '),
  };
}
