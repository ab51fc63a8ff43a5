import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { translatorFor } from '../http/translate.js';
import { BOLD, drawText, heightOf, mainFont, REGULAR } from './typesetting.js';

const COLOR = { ink: '#1f2529', muted: '#56616a', accent: '#0b6a9e', header: '#e1eff7', stripe: '#f5f7f8' };
const MARGIN = 40;
const FOOTER_HEIGHT = 16;
const CELL = { fontSize: 8, padX: 3, padY: 2.5 };
const TABLE_GAP = 16;
// A table's title, header and first rows stay together.
const TABLE_OPENING_HEIGHT = 100;

const contentWidth = (doc) => doc.page.width - 2 * MARGIN;
const fits = (doc, height) => doc.y + height <= doc.page.maxY();

function placeColumns(doc, { columns }, language) {
  const unit = contentWidth(doc) / columns.reduce((total, { share }) => total + share, 0);
  let left = MARGIN;
  return columns.map(({ label, share, numeric, decimals }) => {
    const x = left + CELL.padX;
    left += share * unit;
    const digits = new Intl.NumberFormat(language, { minimumFractionDigits: decimals });
    return {
      label,
      x,
      options: { width: share * unit - 2 * CELL.padX, align: numeric ? 'center' : 'left' },
      format: numeric ? digits.format : String,
    };
  });
}

function rowHeight(doc, columns, texts, weight) {
  doc.fontSize(CELL.fontSize);
  const heights = texts.map((text, index) => heightOf(doc, text, weight, columns[index].options));
  return Math.max(...heights) + 2 * CELL.padY;
}

function drawRow(doc, columns, texts, { weight, fill }) {
  const top = doc.y;
  const height = rowHeight(doc, columns, texts, weight);
  if (fill) doc.rect(MARGIN, top, contentWidth(doc), height).fill(fill);
  doc.fillColor(COLOR.ink);
  texts.forEach((text, index) =>
    drawText(doc, text, weight, { x: columns[index].x, y: top + CELL.padY, ...columns[index].options }),
  );
  doc.y = top + height;
}

function drawTable(doc, table, language) {
  const columns = placeColumns(doc, table, language);
  const drawHeading = () => {
    drawText(doc.fontSize(11).fillColor(COLOR.accent), table.title, BOLD, { x: MARGIN });
    doc.moveDown(0.25);
    drawRow(
      doc,
      columns,
      columns.map(({ label }) => label),
      { weight: BOLD, fill: COLOR.header },
    );
  };

  doc.y += TABLE_GAP;
  if (!fits(doc, TABLE_OPENING_HEIGHT)) doc.addPage();
  drawHeading();
  table.rows.forEach((row, rowIndex) => {
    const texts = row.map((cell, index) => (cell === null ? '' : columns[index].format(cell)));
    if (!fits(doc, rowHeight(doc, columns, texts, REGULAR))) {
      doc.addPage();
      drawHeading();
    }
    drawRow(doc, columns, texts, { weight: REGULAR, fill: rowIndex % 2 === 1 && COLOR.stripe });
  });
}

function drawFooters(doc, { title, language }) {
  const { count } = doc.bufferedPageRange();
  doc.fontSize(CELL.fontSize);
  for (let index = 0; index < count; index += 1) {
    doc.switchToPage(index);
    const y = doc.page.height - MARGIN;
    // A fixed height keeps text in the margin from starting a new page.
    const line = { x: MARGIN, y, width: contentWidth(doc), height: FOOTER_HEIGHT, ellipsis: true };
    drawText(doc.fillColor(COLOR.muted), title, REGULAR, { ...line, width: line.width * 0.8 });
    drawText(doc, translatorFor(language)('report.page', { number: index + 1, total: count }), REGULAR, {
      ...line,
      align: 'right',
    });
  }
}

/** Draws a laid-out report and resolves to the PDF's bytes. */
export default function drawReport(report) {
  const doc = new PDFDocument({
    size: 'A4',
    margins: { top: MARGIN, left: MARGIN, right: MARGIN, bottom: MARGIN + FOOTER_HEIGHT },
    font: mainFont(REGULAR),
    lang: report.language,
    info: { Title: report.title },
    bufferPages: true,
  });
  drawText(doc.fontSize(20).fillColor(COLOR.ink), report.title, BOLD);
  drawText(doc.fontSize(10).fillColor(COLOR.muted), report.notes.join('\n'), REGULAR);
  for (const table of report.tables) drawTable(doc, table, report.language);
  drawFooters(doc, report);
  doc.end();
  return buffer(doc);
}
