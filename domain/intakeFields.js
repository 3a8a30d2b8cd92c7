// Assembles a lead's fields from a website form's answers.
import omitBy from 'lodash-es/omitBy.js';
import uniq from 'lodash-es/uniq.js';
import { INTAKE_VALUE_PARSERS } from './intakeValues.js';
import { TEXT_LIMITS } from './leads.js';
import { truncateText } from './truncateText.js';

const NAME_FIELDS = ['name', 'firstName', 'lastName'];

export const listTexts = (answers, field) =>
  uniq(
    answers
      .filter(answer => answer.field === field)
      .map(answer => answer.value),
  );

const joinParts = (parts, separator) => parts.filter(Boolean).join(separator);

const readName = answers => {
  const nameAnswers = answers.filter(answer =>
    NAME_FIELDS.includes(answer.field),
  );
  const maxDepth = Math.max(...nameAnswers.map(answer => answer.depth));
  // An outer `name` is often the form's own.
  const innermostAnswers = nameAnswers.filter(
    answer => answer.depth === maxDepth,
  );
  const [name, firstName, lastName] = NAME_FIELDS.map(
    field => listTexts(innermostAnswers, field)[0],
  );
  const isNameComplete = name && (!lastName || name.includes(lastName));
  return (
    isNameComplete ? name : joinParts([firstName ?? name, lastName], ' ')
  ).replace(/\s+/g, ' ');
};

export const readAddress = answers => {
  const [city, state, zip] = ['city', 'state', 'zip'].map(
    field => listTexts(answers, field)[0],
  );
  return joinParts(
    [...listTexts(answers, 'address'), city, joinParts([state, zip], ' ')],
    ', ',
  ).replace(/\s+/g, ' ');
};

export const readIssue = answers => listTexts(answers, 'issue').join('\n\n');

const readValue = (answers, field) => {
  const values = listTexts(answers, field).map(INTAKE_VALUE_PARSERS[field]);
  // A ticked checkbox often follows a hidden "no" of the same name.
  return (
    values.includes(true) || (values.find(value => value !== null) ?? null)
  );
};

export const readFields = answers => {
  const fields = {
    name: readName(answers),
    address: truncateText(readAddress(answers), TEXT_LIMITS.address),
    issue: truncateText(readIssue(answers), TEXT_LIMITS.issue),
  };
  for (const field of Object.keys(INTAKE_VALUE_PARSERS)) {
    fields[field] = readValue(answers, field);
  }
  const pin = fields.lat && fields.lng ? {} : { lat: null, lng: null };
  return omitBy({ ...fields, ...pin }, value => value === null || value === '');
};

const COMPOSED_FIELDS = {
  firstName: 'name',
  lastName: 'name',
  city: 'address',
  state: 'address',
  zip: 'address',
};

/** True when `fields` holds everything that `answer` says. */
export const isCaptured = ({ field, value }, fields) => {
  const parseValue = INTAKE_VALUE_PARSERS[field];
  if (parseValue) {
    const hasRemark = field === 'phone' && /[^\d\s().+-]/.test(value);
    return parseValue(value) === fields[field] && !hasRemark;
  }
  const text = field === 'issue' ? value : value.replace(/\s+/g, ' ');
  return Boolean(fields[COMPOSED_FIELDS[field] ?? field]?.includes(text));
};
