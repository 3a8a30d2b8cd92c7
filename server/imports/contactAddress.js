// Builds a contact's address from the address cells of its row.
import groupBy from 'lodash-es/groupBy.js';
import sortBy from 'lodash-es/sortBy.js';
import uniq from 'lodash-es/uniq.js';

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
    .flatMap(text => text.split('\n'))
    .map(line => line.trim().replace(/\s+/g, ' '))
    .filter(Boolean)
    .join(', ');
};

// The roof's address comes before one that only receives bills.
export const readAddress = cells => {
  const groups = Object.values(
    groupBy(
      cells.filter(cell => cell.addressGroup !== null),
      'addressGroup',
    ),
  );
  const hasStreet = group => group.some(cell => cell.field === 'street');
  const addresses =
    groups.filter(hasStreet).length > 1 ? groups : [groups.flat()];
  const orderedAddresses = sortBy(addresses, [
    group => !hasStreet(group),
    group => /bill|mailing|business/.test(group[0]?.addressGroup),
  ]);
  const [value, ...otherAddresses] = new Set(
    orderedAddresses.map(formatAddress),
  );
  return {
    value,
    notes: otherAddresses.map(address => `Other address: ${address}`),
  };
};
