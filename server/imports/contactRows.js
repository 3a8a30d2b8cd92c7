// Converts a sheet row to a contact. A value that fits no field is kept in the notes.
import findKey from 'lodash-es/findKey.js';
import groupBy from 'lodash-es/groupBy.js';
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
const MAX_LENGTHS = { name: 200, address: 300, issue: 5000, notes: 10000 };

// A spreadsheet can save a phone as 5,125,550,101 or 5.125550101E+09. A shorter 5.12555E+09 has lost digits.
const removeNumberFormat = text =>
  /^(\d\d?(,\d{3}){3}|\d\.\d{9}e\+?0?9|1\.\d{10}e\+?10)$/i.test(text)
    ? String(Number(text.replaceAll(',', '')))
    : text;

const PHONE_RULES = {
  split: text => removeNumberFormat(text).split(PHONE_SEPARATOR),
  normalize: normalizePhone,
  // E.164 has no room for an extension.
  isFullyKept: entry => !/[a-z#]/i.test(entry),
};
const EMAIL_RULES = {
  split: text => text.split(EMAIL_SEPARATOR),
  normalize: normalizeEmail,
  isFullyKept: () => true,
};

const formatNote = ({ header, value }) => `${header}: ${value}`;
const findValue = (cells, field) =>
  cells.find(cell => cell.field === field)?.value;
const collapseSpaces = text => text.replace(/\s+/g, ' ');

// Each reader below returns its field's value, and appends to `notes` what that value leaves out.

const readName = (cells, notes) => {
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
  notes.push(
    ...cells
      .filter(cell => !name.includes(collapseSpaces(cell.value)))
      .map(formatNote),
  );
  return name;
};

/** The first valid entry becomes the value, and every other one a note. */
const readFirstValid = (cells, notes, { split, normalize, isFullyKept }) => {
  let firstValid = null;
  for (const { header, value } of cells) {
    const entries = split(value).map(part => part.trim());
    for (const entry of entries.filter(Boolean)) {
      const normalized = normalize(entry);
      firstValid ??= normalized;
      if (!normalized || normalized !== firstValid || !isFullyKept(entry)) {
        notes.push(formatNote({ header, value: entry }));
      }
    }
  }
  return firstValid;
};

/** The first cell becomes the value, unless `parse` returns null for it. */
const readParsed = (cells, notes, parse) => {
  const value = cells.length > 0 ? parse(cells[0].value) : null;
  for (const cell of cells.slice(value === null ? 0 : 1)) {
    notes.push(formatNote(cell));
  }
  return value;
};

const createCoordinateParser = limit => text => {
  const decimal = text.replace('−', '-').replace(',', '.');
  return /^-?\d+(\.\d+)?$/.test(decimal) && Math.abs(decimal) <= limit
    ? Number(decimal)
    : null;
};
const parseLatitude = createCoordinateParser(90);
const parseLongitude = createCoordinateParser(180);

const readSource = (cells, notes) => {
  if (cells.length === 0) {
    return 'manual';
  }
  notes.push(...cells.map(formatNote));
  return (
    findKey(SOURCE_PATTERNS, pattern => pattern.test(cells[0].value)) ??
    'manual'
  );
};

/** Returns `{ header, field, addressGroup, value }` for each of `columns` that has a value in `row`. */
const listFilledCells = (row, columns = []) => {
  const cells = [];
  for (const { index, header, field, addressGroup } of columns) {
    const value = row[index];
    if (value && (field === 'extra' || !PLACEHOLDER_PATTERN.test(value))) {
      cells.push({ header, field, addressGroup, value });
    }
  }
  return cells;
};

/** Groups columns by field. All name columns form the group `name`, and all address columns `address`. */
const groupColumns = sheetColumns => {
  const columns = sheetColumns.map((column, index) => ({
    index,
    addressGroup: getAddressGroup(column),
    ...column,
  }));
  const columnsByField = groupBy(columns, 'field');
  return {
    ...columnsByField,
    name: columns.filter(({ field }) => NAME_FIELDS.includes(field)),
    address: columns.filter(({ addressGroup }) => addressGroup !== null),
    phone: sortBy(
      columnsByField.phone,
      ({ header }) => !/mobile|cell|main|primary/i.test(header),
    ),
  };
};

/** Returns `readContact(row)`. `columns` are `{ header, field }`. */
export const createContactReader = (columns, { kind, parseDate }) => {
  const groups = groupColumns(columns);
  const parseIssue = text => (kind === 'leads' ? text : null);
  return row => {
    const listCells = group => listFilledCells(row, group);
    const notes = listCells(groups.notes).map(cell => cell.value);
    return {
      name: readName(listCells(groups.name), notes),
      phone: readFirstValid(listCells(groups.phone), notes, PHONE_RULES),
      email: readFirstValid(listCells(groups.email), notes, EMAIL_RULES),
      address: readAddress(listCells(groups.address), notes),
      lat: readParsed(listCells(groups.lat), notes, parseLatitude),
      lng: readParsed(listCells(groups.lng), notes, parseLongitude),
      createdAt: readParsed(listCells(groups.createdAt), notes, parseDate),
      source: readSource(listCells(groups.source), notes),
      issue: readParsed(listCells(groups.issue), notes, parseIssue),
      notes: [...notes, ...listCells(groups.extra).map(formatNote)].join('\n'),
    };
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
