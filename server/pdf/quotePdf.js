// A quote revision as a PDF. Every figure and line comes from presentQuote.
import { formatMoney } from '../../domain/numbers.js';
import { presentQuote } from '../../domain/quotePresentation.js';
import { formatDate, formatInstant } from '../../domain/time.js';
import { LONG_DATE_FORMAT, renderPdf } from './renderPdf.js';

const STATUS_NOTES = {
  draft: 'Draft',
  declined: 'Declined',
  expired: 'Expired',
  accepted: 'Accepted',
};

export const describeRoofSections = sections => ({
  type: 'text',
  heading: 'Measurements',
  text: sections.map(({ name, detail }) => `${name}: ${detail}`).join('\n'),
});

const describePriceTable = (heading, lines) => ({
  type: 'table',
  heading,
  columns: [{ label: 'Item' }, { label: 'Amount', isNumeric: true }],
  rows: lines.map(({ title, detail, amount }) => [
    { text: title, detail },
    formatMoney(amount),
  ]),
});

const describeTiers = tierOptions => ({
  type: 'options',
  heading: 'Your options',
  options: tierOptions.map(
    ({ label, total, product, warranty, isRecommended }) => ({
      name: label,
      price: formatMoney(total),
      lines: [product, warranty],
      badge: isRecommended ? 'Recommended' : null,
    }),
  ),
});

/** An accepted quote shows only what was chosen. Any other also shows the tiers and optional items on offer. */
export const renderQuotePdf = (
  context,
  { content, selection, status, issuedAt, signature },
) => {
  const {
    sections,
    tierOptions,
    optionalItems,
    lines,
    summaryRows,
    warranty,
    total,
  } = presentQuote(content, selection);
  const isOffer = status !== 'accepted';
  const offersTiers = isOffer && tierOptions.length > 0;
  const selectedTier = tierOptions.find(option => option.isSelected);

  return renderPdf(context, {
    title: 'Quote',
    number: [content.number, STATUS_NOTES[status]].filter(Boolean).join(' · '),
    facts: [
      {
        label: 'Prepared for',
        value: content.customerName,
        detail: content.address,
      },
      {
        label: 'Date',
        value: formatInstant(
          issuedAt,
          context.company.timeZone,
          LONG_DATE_FORMAT,
        ),
      },
      isOffer && {
        label: 'Valid until',
        value: formatDate(content.validUntil, LONG_DATE_FORMAT),
      },
    ],
    blocks: [
      { type: 'text', heading: 'Scope of work', text: content.notes },
      describeRoofSections(sections),
      { type: 'photos', heading: 'Your roof', photos: content.photos },
      offersTiers && describeTiers(tierOptions),
      describePriceTable(
        offersTiers ? `Price for the ${selectedTier.label} option` : 'Price',
        lines,
      ),
      {
        type: 'totals',
        rows: summaryRows.map(({ label, amount, isTotal }) => ({
          label,
          value: formatMoney(amount),
          isTotal,
        })),
      },
      isOffer &&
        describePriceTable(
          'Optional, not in the total',
          optionalItems.filter(item => !item.isSelected),
        ),
      !offersTiers && { type: 'text', heading: 'Warranty', text: warranty },
      { type: 'text', heading: 'Terms', text: content.terms },
      {
        type: 'signature',
        heading: 'Acceptance',
        text: offersTiers
          ? `Circle your choice: ${tierOptions.map(option => `${option.label} ${formatMoney(option.total)}`).join('  /  ')}`
          : `For the work in this quote, at a total of ${formatMoney(total)}.`,
        notice: content.cancellationNotice,
        signature,
      },
    ],
  });
};
