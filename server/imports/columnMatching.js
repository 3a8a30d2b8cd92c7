// Finds a contact sheet's header row, and matches its columns to import fields.
import maxBy from 'lodash-es/maxBy.js';
import { normalizePhone } from '../../domain/phones.js';
import { InputError } from '../../domain/validation.js';

const MAX_TITLE_ROWS = 25;
const ADDRESS_PREFIX =
  '(service|property|job|site|location|home|bill|billing|ship|shipping|mailing|business|project|jobsite|loss|customer|client|contact|address\\d*)?';

const createAddressPattern = parts =>
  new RegExp(`^${ADDRESS_PREFIX}(${parts})$`);

// Patterns see a header in lower case, with only its letters and digits.
const PATTERNS_BY_FIELD = {
  firstName:
    /^(customer|contact|client|homeowner)?(first(name)?|givenname|fname)$/,
  lastName:
    /^(customer|contact|client|homeowner)?(last(name)?|familyname|surname|lname)$/,
  name: /^((customer|(primary)?contact|client|lead|homeowner|insured)?(full|display)?names?|customer|(primary)?contact|client|homeowner)$/,
  companyName: /^(company|business|organi[sz]ation\d*)(name)?$/,
  phone:
    /^((main|primary|mobile|cell|home|work|business|office|other|alt|best|day|customer|(primary)?contact|client|lead|homeowner)?(phone|telephone|tel)|mobile|cell|(home|work|contact)(?=number))(number|no)?s?\d*(value|mobile|cell|home|work)?$/,
  email:
    /^(main|primary|home|work|other|additional|personal|customer|(primary)?contact|client|lead|homeowner)?emails?\d*(address|addr|value)?$/,
  unit: createAddressPattern(
    '(street|address|streetaddress)(line)?2|unit|apt|suite|extendedaddress',
  ),
  street: createAddressPattern(
    '(street|address|addr|streetaddress|fulladdress)(line)?1?',
  ),
  city: createAddressPattern('city|town|citystate(zip)?'),
  state: createAddressPattern(
    'st|state(text|region|province)?|region|province',
  ),
  zip: createAddressPattern('zip(code|4)?|post(al)?code|(zip)?postal(code)?'),
  lat: /^(geo)?lat(itude)?$/,
  lng: /^(geo)?(lng|lon|long|longitude)$/,
  createdAt:
    /^(date|createdate|created(date|time|at|on)?|date(created|added|received)|timestamp|added(on)?|customersince|leaddate)$/,
  source: /^(lead)?source(name)?$/,
  issue: /^((roof)?(issue|problem)|(job)?description|message)$/,
  notes: /^(customer)?(notes?|comments?)$/,
};

export const NAME_FIELDS = ['name', 'firstName', 'lastName', 'companyName'];
const ADDRESS_FIELDS = ['street', 'unit', 'city', 'state', 'zip'];

const normalizeHeader = header => header.toLowerCase().replace(/[^a-z\d]/g, '');

export const matchColumn = header => {
  const normalizedHeader = normalizeHeader(header);
  return (
    Object.keys(PATTERNS_BY_FIELD).find(field =>
      PATTERNS_BY_FIELD[field].test(normalizedHeader),
    ) ?? 'extra'
  );
};

/** Returns `columns` with a `field` each: the one in `mapping`, or else the header's match. */
export const applyMapping = (columns, mapping) => {
  if (mapping && mapping.length !== columns.length) {
    throw new InputError({
      mapping: `Mapping must have a field for each of the ${columns.length} columns.`,
    });
  }
  return columns.map(({ header, sample }, index) => ({
    header,
    field: mapping?.[index] ?? matchColumn(header),
    sample,
  }));
};

/** Returns the address that a column is part of, such as 'billing' or 'service', or null when it is not an address column. */
export const getAddressGroup = ({ header, field }) =>
  ADDRESS_FIELDS.includes(field)
    ? (
        PATTERNS_BY_FIELD[field].exec(normalizeHeader(header))?.[1] ?? ''
      ).replace(/^address$/, '')
    : null;

const countMatchedColumns = row =>
  row.filter(cell => matchColumn(cell) !== 'extra').length;

/** True when one of the first rows names a column for a person and one for reaching them. Cells may be of any type. */
export const hasContactHeader = rows =>
  rows.slice(0, MAX_TITLE_ROWS).some(row => {
    const fields = row.map(cell => matchColumn(String(cell)));
    return [NAME_FIELDS, ['phone', 'email', 'street']].every(alternatives =>
      alternatives.some(field => fields.includes(field)),
    );
  });

const holdsContactData = row =>
  row.some(cell => cell.includes('@') || normalizePhone(cell));

/** Returns the index of the header row, or -1 when the sheet starts with data. */
export const findHeaderRowIndex = rows => {
  const candidates = rows.slice(0, MAX_TITLE_ROWS);
  const bestMatch = maxBy(candidates, countMatchedColumns);
  const header =
    countMatchedColumns(bestMatch) > 1
      ? bestMatch
      : maxBy(candidates, row => row.filter(Boolean).length);
  return holdsContactData(header) ? -1 : rows.indexOf(header);
};
