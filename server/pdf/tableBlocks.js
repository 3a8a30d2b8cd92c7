// Lays out the tabular blocks of a PDF description as pdfmake nodes.
import {
  COLORS,
  CONTENT_WIDTH,
  createTableLayout,
  divideWidth,
} from './pdfTheme.js';

const CELL_PADDING = 8;
const NUMERIC_COLUMN_WIDTH = 82;
const TOTALS_WIDTH = 290;
const layOutCell = (cell, { isNumeric }) => {
  const { text, detail } = typeof cell === 'string' ? { text: cell } : cell;
  return {
    stack: [text, ...(detail ? [{ text: detail, style: 'secondary' }] : [])],
    alignment: isNumeric ? 'right' : 'left',
  };
};

export const layOutTable = ({ columns, rows }) => {
  const bodyRows = rows
    .filter(Boolean)
    .map(row => row.map((cell, index) => layOutCell(cell, columns[index])));
  if (bodyRows.length === 0) {
    return [];
  }
  const numericCount = columns.filter(column => column.isNumeric).length;
  const textWidth = divideWidth(
    CONTENT_WIDTH - numericCount * (NUMERIC_COLUMN_WIDTH + 2 * CELL_PADDING),
    columns.length - numericCount,
    CELL_PADDING,
  );
  return [
    {
      table: {
        headerRows: 1,
        keepWithHeaderRows: 1,
        dontBreakRows: true,
        widths: columns.map(column =>
          column.isNumeric ? NUMERIC_COLUMN_WIDTH : textWidth,
        ),
        body: [
          columns.map(column => ({
            ...layOutCell(column.label, column),
            style: 'label',
          })),
          ...bodyRows,
        ],
      },
      layout: createTableLayout({
        paddingX: CELL_PADDING,
        paddingY: 5,
        hLineWidth: lineIndex => (lineIndex > 1 ? 0.5 : 0),
        fillColor: rowIndex => (rowIndex === 0 ? COLORS.tint : null),
      }),
    },
  ];
};

export const layOutTotals = ({ rows }) => {
  const visibleRows = rows.filter(Boolean);
  return [
    {
      unbreakable: true,
      marginLeft: CONTENT_WIDTH - TOTALS_WIDTH,
      table: {
        widths: ['*', 'auto'],
        body: visibleRows.map(({ label, value, isTotal }) => {
          const style = isTotal ? ['total'] : [];
          return [
            { text: label, style },
            { text: value, style: [...style, 'numeric'] },
          ];
        }),
      },
      layout: createTableLayout({
        paddingX: CELL_PADDING,
        paddingY: 3,
        paddingTop: rowIndex => (visibleRows[rowIndex].isTotal ? 6 : 3),
        fillColor: rowIndex =>
          visibleRows[rowIndex].isTotal ? COLORS.tint : null,
      }),
    },
  ];
};
