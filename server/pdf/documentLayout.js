// Turns a PDF description into a pdfmake document: letterhead, blocks and page footer.
import { layOutFacts, layOutOptions } from './panelBlocks.js';
import {
  COLORS,
  CONTENT_WIDTH,
  DEFAULT_STYLE,
  drawRule,
  PAGE_MARGIN,
  STYLES,
} from './pdfTheme.js';
import { layOutPhotos, layOutSignature } from './pictureBlocks.js';
import { layOutTable, layOutTotals } from './tableBlocks.js';

const LOGO_BOX = [180, 52];
const TITLE_WIDTH = 190;
const PAGE_NUMBER_WIDTH = 80;
// Below this fraction of the page, too little of a section would fit under its heading.
const MAX_HEADING_POSITION = 0.86;

// Each returns a list of nodes, which is empty when the block has nothing to show.
const BLOCK_LAYOUTS = {
  text: ({ text }) => (text ? [{ text }] : []),
  banner: ({ title, text }) => [
    {
      alignment: 'center',
      margin: [24, 14],
      stack: [{ text: title, style: 'banner' }, text],
    },
  ],
  facts: layOutFacts,
  table: layOutTable,
  totals: layOutTotals,
  options: layOutOptions,
  photos: layOutPhotos,
  signature: layOutSignature,
};

const layOutBlock = block => {
  const [firstNode, ...otherNodes] = BLOCK_LAYOUTS[block.type](block);
  if (!firstNode) {
    return [];
  }
  // Nested in another unbreakable node, one taller than a page would leave its heading alone on a page.
  const { unbreakable = false, ...body } = firstNode;
  const heading = block.heading && {
    text: block.heading,
    style: 'heading',
    headlineLevel: unbreakable ? undefined : 1,
  };
  return [
    {
      stack: [heading, body].filter(Boolean),
      unbreakable,
      marginTop: heading ? 18 : 10,
    },
    ...otherNodes,
  ];
};

const layOutLetterhead = ({ company, title, number, images }) => [
  ...(images.logo ? [{ image: 'logo', fit: LOGO_BOX, marginBottom: 8 }] : []),
  {
    columns: [
      {
        width: CONTENT_WIDTH - TITLE_WIDTH,
        stack: [
          { text: company.name, style: 'companyName' },
          ...company.lines.map(text => ({ text, style: 'secondary' })),
        ],
      },
      {
        width: TITLE_WIDTH,
        alignment: 'right',
        stack: [
          { text: title, style: 'documentTitle' },
          { text: number ?? '', style: 'strong' },
        ],
      },
    ],
  },
  {
    ...drawRule({ lineWidth: 2, lineColor: COLORS.brand }),
    marginTop: 10,
    marginBottom: 4,
  },
];

export const layOutDocument = description => {
  const { company, title, number, facts = [], blocks, images } = description;
  const documentName = [title, number].filter(Boolean).join(' ');
  return {
    pageSize: 'LETTER',
    pageMargins: PAGE_MARGIN,
    language: 'en-US',
    info: { title: documentName, author: company.name, creator: 'Eavesline' },
    defaultStyle: DEFAULT_STYLE,
    styles: STYLES,
    images,
    content: [
      ...layOutLetterhead(description),
      ...[{ type: 'facts', facts }, ...blocks].flatMap(layOutBlock),
    ],
    pageBreakBefore: node =>
      node.headlineLevel === 1 &&
      node.startPosition.verticalRatio > MAX_HEADING_POSITION,
    footer: (pageNumber, pageCount) => ({
      margin: [PAGE_MARGIN, 14, PAGE_MARGIN, 0],
      fontSize: 8,
      color: COLORS.secondary,
      columns: [
        {
          width: CONTENT_WIDTH - PAGE_NUMBER_WIDTH,
          text: `${company.name} · ${documentName}`,
        },
        {
          width: PAGE_NUMBER_WIDTH,
          alignment: 'right',
          text: `Page ${pageNumber} of ${pageCount}`,
        },
      ],
    }),
  };
};
