// The crew's work order. It holds no prices.
import cloneDeepWith from 'lodash-es/cloneDeepWith.js';
import { formatQuantity } from '../../domain/materials.js';
import { formatPhone } from '../../domain/phones.js';
import { describeSection } from '../../domain/quoteRoof.js';
import { TIER_LABELS } from '../../domain/quoteTiers.js';
import { formatInstant } from '../../domain/time.js';
import { describeMaterialTable } from './materialListPdf.js';
import { describeRoofSections } from './quotePdf.js';
import { renderPdf } from './renderPdf.js';

// Typed text often quotes a price, as in "replace decking at $85 a sheet".
const DOLLAR_AMOUNT_PATTERN = /\$\s?\.?\d+(?:[.,]\d+)*/g;

const hideDollarAmounts = value =>
  typeof value === 'string'
    ? value.replace(DOLLAR_AMOUNT_PATTERN, '[price hidden]')
    : undefined;

const describeLineItems = (lineItems, detail) =>
  lineItems.map(({ description, qty, unit, unitPrice }) => [
    {
      text:
        Number(unitPrice) < 0
          ? `Taken off the job: ${description}`
          : description,
      detail,
    },
    formatQuantity(qty, unit),
  ]);

/** Lists what was sold and every signed change. */
export const describeWorkTable = (
  heading,
  { job: { scope }, list, changeOrders },
) => ({
  type: 'table',
  heading,
  columns: [{ label: 'Item' }, { label: 'Quantity', isNumeric: true }],
  rows: [
    scope.tier && [
      {
        text: `Roof: ${scope.product || TIER_LABELS[scope.tier]}`,
        detail: list.shingleColor && `Color: ${list.shingleColor}`,
      },
      `${scope.squares} squares`,
    ],
    ...describeLineItems(scope.lineItems),
    ...changeOrders.flatMap(({ number, title, lineItems }) =>
      describeLineItems(lineItems, `Change order ${number}: ${title}`),
    ),
  ],
});

export const renderWorkOrderPdf = (context, workOrder) => {
  const { job, list, changeOrders, crewNames, startTimes, photos } = workOrder;
  const description = {
    title: 'Work order',
    number: job.scope.quoteNumber,
    facts: [
      {
        label: 'Job site',
        value: job.customerName,
        detail: [
          job.address,
          job.customerPhone && formatPhone(job.customerPhone),
        ]
          .filter(Boolean)
          .join('\n'),
      },
      { label: 'Crew', value: crewNames.join(', ') || 'Not assigned yet' },
      {
        label: 'Work days',
        value:
          startTimes
            .map(startAt => formatInstant(startAt, context.company.timeZone))
            .join('\n') || 'Not booked yet',
      },
    ],
    blocks: [
      { type: 'text', heading: 'Notes for the crew', text: job.notes },
      { type: 'text', heading: 'Scope of work', text: job.scope.notes },
      describeRoofSections(
        job.scope.sections.map(section => ({
          name: section.name,
          detail: describeSection(section),
        })),
      ),
      describeWorkTable('Work to do', workOrder),
      ...changeOrders.map(({ number, notes }) => ({
        type: 'text',
        heading: `Change order ${number}`,
        text: notes,
      })),
      describeMaterialTable(list.items),
      { type: 'photos', heading: 'Marked photos', photos },
    ],
  };
  return renderPdf(context, cloneDeepWith(description, hideDollarAmounts));
};
