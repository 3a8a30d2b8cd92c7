// Builds a contact's address from the address cells of its row.
import groupBy from 'lodash-es/groupBy.js';
import sortBy from 'lodash-es/sortBy.js';
import uniq from 'lodash-es/uniq.js';

const isStreet = cell => cell.field === 'street';

const formatAddress = cells => {
  const joinValues = field =>
    uniq(
      cells.filter(cell => cell.field === field).map(cell => cell.value),
    ).join(', ');
  // Spreadsheets drop a ZIP code's leading zeros.
  const zip = joinValues('zip').replace(/^\d{3,4}$/, digits =>
    digits.padStart(5, '0'),
  );
  return [
    joinValues('street'),
    joinValues('unit'),
    joinValues('city'),
    `${joinValues('state')} ${zip}`,
  ]
    .join('\n')
    .split('\n')
    .map(line => line.trim())
    .filter(Boolean)
    .join(', ')
    .replace(/\s+/g, ' ');
};

/** Returns the address, and appends the row's other addresses to `notes`. */
export const readAddress = (cells, notes) => {
  const streets = cells.filter(isStreet);
  if (streets.every(cell => cell.addressGroup === streets[0].addressGroup)) {
    return formatAddress(cells);
  }
  // The roof's address comes before one that only receives bills.
  const groups = sortBy(Object.values(groupBy(cells, 'addressGroup')), [
    group => !group.some(isStreet),
    group => /bill|mailing|business/.test(group[0].addressGroup),
  ]);
  const [address, ...otherAddresses] = new Set(groups.map(formatAddress));
  notes.push(...otherAddresses.map(other => `Other address: ${other}`));
  return address;
};
