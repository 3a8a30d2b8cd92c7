// Lays out the tinted panels of a PDF description as pdfmake nodes.
import chunk from 'lodash-es/chunk.js';
import {
  COLORS,
  CONTENT_WIDTH,
  createTableLayout,
  divideWidth,
} from './pdfTheme.js';

const PANEL_PADDING = 12;
const PANEL_GAP = 8;
// By the number of facts. The first is a name and an address, which need the most room.
const FACT_COLUMN_FRACTIONS = {
  1: [1],
  2: [0.5, 0.5],
  3: [0.42, 0.29, 0.29],
  4: [0.5, 0.5],
};

export const layOutFacts = ({ facts }) => {
  const cells = facts
    .filter(fact => fact?.value)
    .map(({ label, value, detail }) => [
      { text: label, style: 'label' },
      { text: value, color: COLORS.title },
      ...(detail ? [{ text: detail, style: 'secondary' }] : []),
    ]);
  if (cells.length === 0) {
    return [];
  }
  const columnFractions =
    FACT_COLUMN_FRACTIONS[cells.length] ?? FACT_COLUMN_FRACTIONS[3];
  const rows = chunk(cells, columnFractions.length);
  return [
    {
      unbreakable: true,
      table: {
        widths: columnFractions.map(
          fraction => CONTENT_WIDTH * fraction - 2 * PANEL_PADDING,
        ),
        body: rows.map(row =>
          columnFractions.map((fraction, index) => row[index] ?? ''),
        ),
      },
      layout: createTableLayout({
        paddingX: PANEL_PADDING,
        paddingY: 9,
        paddingTop: rowIndex => (rowIndex === 0 ? 10 : 0),
        fillColor: COLORS.tint,
      }),
    },
  ];
};

/** `options` (`[{ name, price, lines, badge? }]`) stand side by side. The one with a badge is filled. */
export const layOutOptions = ({ options }) => {
  const width = divideWidth(
    CONTENT_WIDTH - PANEL_GAP * (options.length - 1),
    options.length,
    PANEL_PADDING,
  );
  const panels = options.map(({ name, price, lines, badge }) => ({
    fillColor: badge ? COLORS.brand : COLORS.tint,
    color: badge ? 'white' : COLORS.title,
    stack: [
      {
        text: [
          { text: name, bold: true, fontSize: 12 },
          { text: badge ? `  ·  ${badge}` : '', fontSize: 9 },
        ],
      },
      { text: price, bold: true, fontSize: 16, marginTop: 2, marginBottom: 2 },
      ...lines
        .filter(Boolean)
        .map(text => ({ text, fontSize: 9, marginTop: 3 })),
    ],
  }));
  return [
    {
      table: { widths: options.map(() => width), body: [panels] },
      layout: createTableLayout({
        paddingX: PANEL_PADDING,
        paddingY: PANEL_PADDING,
        vLineWidth: lineIndex =>
          lineIndex > 0 && lineIndex < options.length ? PANEL_GAP : 0,
        vLineColor: () => 'white',
      }),
      unbreakable: true,
    },
  ];
};
