// Converts a sheet row to a contact. A value that fits no field is kept in the notes.
import mapValues from 'lodash-es/mapValues.js';
import sortBy from 'lodash-es/sortBy.js';
import { normalizeEmail } from '../../domain/emails.js';
import { normalizePhone } from '../../domain/phones.js';
import { getAddressGroup, NAME_FIELDS } from './columnMatching.js';
import { readAddress } from './contactAddress.js';

const PHONE_SEPARATOR = /:::|[;,|\n]| \/ |(?<=\d{4})\/| or |\b[a-z]+\s*:/i;
const EMAIL_SEPARATOR = /:::|mailto:|[;,|<>\s]/i;
const PLACEHOLDER_PATTERN = /^(#?n\/a|none|[-–—]+)$/i;
const SOURCE_PATTERNS = {
  website: /web|online/i,
  referral: /refer|word of mouth/i,
  phone: /phone|call/i,
};
const COORDINATE_LIMITS = { lat: 90, lng: 180 };
const MAX_LENGTHS = { name: 200, address: 300, issue: 5000, notes: 10000 };

const formatNote = ({ header, value }) => `${header}: ${value}`;
const findValue = (cells, field) =>
  cells.find(cell => cell.field === field)?.value;
const collapseSpaces = text => text.replace(/\s+/g, ' ');

const readName = cells => {
  const firstAndLast = [
    findValue(cells, 'firstName'),
    findValue(cells, 'lastName'),
  ];
  const personName = firstAndLast.filter(Boolean).join(' ');
  const name = collapseSpaces(
    (firstAndLast.every(Boolean) && personName) ||
      findValue(cells, 'name') ||
      personName ||
      findValue(cells, 'companyName') ||
      '',
  );
  const nameCells = cells.filter(({ field }) => NAME_FIELDS.includes(field));
  return {
    value: name,
    notes: nameCells
      .filter(cell => !name.includes(collapseSpaces(cell.value)))
      .map(formatNote),
  };
};

/** The first valid entry becomes the value, and every other one a note. */
const readFirstValid = (cells, { separator, normalize, isFullyKept }) => {
  const entries = cells.flatMap(({ header, value }) =>
    value
      .split(separator)
      .map(part => part.trim())
      .filter(Boolean)
      .map(part => ({ header, value: part, normalized: normalize(part) })),
  );
  const value = entries.find(entry => entry.normalized)?.normalized ?? null;
  return {
    value,
    notes: entries
      .filter(
        entry => !value || entry.normalized !== value || !isFullyKept(entry),
      )
      .map(formatNote),
  };
};

const readPhone = cells =>
  readFirstValid(
    sortBy(
      cells.filter(cell => cell.field === 'phone'),
      cell => !/mobile|cell|main|primary/i.test(cell.header),
    ),
    // E.164 has no room for an extension.
    {
      separator: PHONE_SEPARATOR,
      normalize: normalizePhone,
      isFullyKept: entry => !/[a-z#]/i.test(entry.value),
    },
  );

const readEmail = cells =>
  readFirstValid(
    cells.filter(cell => cell.field === 'email'),
    {
      separator: EMAIL_SEPARATOR,
      normalize: normalizeEmail,
      isFullyKept: () => true,
    },
  );

/** Reads `field` with `parse`. Cells that do not become the value become notes. */
const readParsed = (cells, field, parse) => {
  const fieldCells = cells.filter(cell => cell.field === field);
  const value = fieldCells.length > 0 ? parse(fieldCells[0].value) : null;
  return {
    value,
    notes: fieldCells.slice(value === null ? 0 : 1).map(formatNote),
  };
};

const readCoordinate = (cells, field) =>
  readParsed(cells, field, text =>
    /^-?\d+(\.\d+)?$/.test(text) && Math.abs(text) <= COORDINATE_LIMITS[field]
      ? Number(text)
      : null,
  );

const readSource = cells => {
  const text = findValue(cells, 'source') ?? '';
  const value =
    Object.keys(SOURCE_PATTERNS).find(source =>
      SOURCE_PATTERNS[source].test(text),
    ) ?? 'manual';
  return {
    value,
    notes: cells.filter(cell => cell.field === 'source').map(formatNote),
  };
};

/** Returns `readContact(row)`. `columns` are `{ header, field }`. */
export const createContactReader = (columns, { kind, parseDate }) => {
  const groupedColumns = columns.map(column => ({
    ...column,
    addressGroup: getAddressGroup(column),
  }));
  return row => {
    const cells = groupedColumns
      .map(({ header, field, addressGroup }, index) => ({
        header,
        field,
        addressGroup,
        value: row[index],
      }))
      .filter(
        ({ field, value }) =>
          value && (field === 'extra' || !PLACEHOLDER_PATTERN.test(value)),
      );
    const readings = {
      name: readName(cells),
      phone: readPhone(cells),
      email: readEmail(cells),
      address: readAddress(cells),
      lat: readCoordinate(cells, 'lat'),
      lng: readCoordinate(cells, 'lng'),
      createdAt: readParsed(cells, 'createdAt', parseDate),
      source: readSource(cells),
      issue: readParsed(cells, 'issue', text =>
        kind === 'leads' ? text : null,
      ),
    };
    const notes = [
      ...cells.filter(cell => cell.field === 'notes').map(cell => cell.value),
      ...Object.values(readings).flatMap(reading => reading.notes),
      ...cells.filter(cell => cell.field === 'extra').map(formatNote),
    ];
    return { ...mapValues(readings, 'value'), notes: notes.join('\n') };
  };
};

/** Returns why `contact` cannot be imported, or null. */
export const findContactProblem = contact => {
  if (!contact.name) {
    return 'No name';
  }
  if (/^(grand |sub)?totals?:?$/i.test(contact.name)) {
    return 'A total, not a person';
  }
  if (!contact.phone && !contact.email && !contact.address) {
    return 'No usable phone, e-mail or address';
  }
  const longField = Object.keys(MAX_LENGTHS).find(
    field => contact[field]?.length > MAX_LENGTHS[field],
  );
  return longField
    ? `Over ${MAX_LENGTHS[longField].toLocaleString('en-US')} characters in the ${longField}`
    : null;
};
