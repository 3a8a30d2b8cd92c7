// The page, colors and text styles of every PDF, in points.
export const PAGE_MARGIN = 48;
export const CONTENT_WIDTH = 612 - 2 * PAGE_MARGIN;

export const COLORS = {
  title: '#111827',
  body: '#1f2937',
  secondary: '#4b5563',
  brand: '#1e40af',
  tint: '#eff6ff',
  border: '#d1d5db',
};

export const DEFAULT_STYLE = {
  font: 'Inter',
  fontSize: 10,
  lineHeight: 1.15,
  color: COLORS.body,
};

export const STYLES = {
  companyName: { fontSize: 17, bold: true, color: COLORS.title },
  documentTitle: { fontSize: 17, bold: true, color: COLORS.brand },
  banner: { fontSize: 22, bold: true, color: COLORS.title, marginBottom: 6 },
  heading: { fontSize: 12, bold: true, color: COLORS.brand, marginBottom: 6 },
  label: { fontSize: 8.5, bold: true, color: COLORS.secondary },
  strong: { bold: true, color: COLORS.title },
  secondary: { fontSize: 9, color: COLORS.secondary },
  total: { fontSize: 14, bold: true, color: COLORS.title },
  numeric: { alignment: 'right', noWrap: true },
};

/** Returns a pdfmake table layout with uniform padding and no lines, extended by `overrides`. */
export const createTableLayout = ({ paddingX, paddingY, ...overrides }) => ({
  hLineWidth: () => 0,
  vLineWidth: () => 0,
  hLineColor: () => COLORS.border,
  paddingLeft: () => paddingX,
  paddingRight: () => paddingX,
  paddingTop: () => paddingY,
  paddingBottom: () => paddingY,
  ...overrides,
});

export const drawRule = ({
  width = CONTENT_WIDTH,
  lineWidth = 0.5,
  lineColor = COLORS.border,
} = {}) => ({
  canvas: [
    { type: 'line', x1: 0, y1: 0, x2: width, y2: 0, lineWidth, lineColor },
  ],
});

// Widths are explicit, because pdfmake widens a `*` column past the page to fit one long word.
export const divideWidth = (width, columnCount, padding) =>
  width / columnCount - 2 * padding;
