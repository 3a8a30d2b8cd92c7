// Flattens a website form's body, whatever its nesting, into a list of answers.
import sumBy from 'lodash-es/sumBy.js';
import upperFirst from 'lodash-es/upperFirst.js';
import {
  findIntakeField,
  isTechnicalName,
  isWrapperName,
} from './intakeFieldNames.js';
import { InputError } from './validation.js';

const MAX_ANSWER_COUNT = 200;
const MAX_TOTAL_LENGTH = 100000;
const MAX_NODE_COUNT = 5000;
const MAX_NESTING_DEPTH = 10;
const MAX_LABEL_LENGTH = 200;
// Control characters other than white space, and unpaired surrogates. PostgreSQL rejects some of them.
const UNPRINTABLE_PATTERN = /(?!\s)\p{Cc}|[\ud800-\udfff]/gu;

const isObject = value => value !== null && typeof value === 'object';

const cleanText = value =>
  String(value ?? '')
    .replace(UNPRINTABLE_PATTERN, '')
    .replace(/\r\n?/g, '\n')
    .trim();

/** Returns the question of a list item such as `{ label, value }` or `{ name, values }`. */
const findQuestion = item =>
  isObject(item) && ('value' in item || 'values' in item)
    ? [item.label, item.title, item.name, item.key].find(
        text => text && typeof text === 'string',
      )
    : undefined;

const listChildren = node =>
  Array.isArray(node)
    ? node.map(item => {
        const question = findQuestion(item);
        return question ? [question, item.value ?? item.values] : ['', item];
      })
    : Object.entries(node);

const listLeaves = body => {
  const leaves = [];
  let nodeCount = 0;
  const visitNode = (node, keys) => {
    if (!isObject(node)) {
      leaves.push({ keys, value: cleanText(node) });
      return;
    }
    nodeCount += (Array.isArray(node) ? node : Object.keys(node)).length;
    if (nodeCount > MAX_NODE_COUNT || keys.length >= MAX_NESTING_DEPTH) {
      throw new InputError({
        body: `A body can hold up to ${MAX_NODE_COUNT.toLocaleString('en-US')} values, nested up to ${MAX_NESTING_DEPTH} levels deep.`,
      });
    }
    listChildren(node).forEach(([key, child]) =>
      visitNode(child, [...keys, key]),
    );
  };
  visitNode(body, []);
  return leaves;
};

const resolveField = (name, value) => {
  const field = findIntakeField(name);
  if (field === 'phoneOrEmail') {
    return value.includes('@') ? 'email' : 'phone';
  }
  return field;
};

const toAnswer = ({ keys, value }) => {
  const segments = keys
    .flatMap(key => cleanText(key.slice(0, MAX_LABEL_LENGTH)).split(/[[\]]/))
    .filter(Boolean);
  const name = segments
    .filter(
      (segment, index) =>
        index === segments.length - 1 || !isWrapperName(segment),
    )
    .join(' ');
  return {
    name,
    field: resolveField(name, value),
    depth: segments.length,
    label:
      upperFirst(
        name.replace(name.includes(' ') ? /_+/g : /[_-]+/g, ' ').trim(),
      ) || 'Answer',
    value,
  };
};

/** Returns the non-blank answers as `{ field, depth, label, value }`. `field` is undefined for an unknown name. */
export const listIntakeAnswers = body => {
  if (
    !isObject(body) ||
    (Array.isArray(body) && body.length > 1 && !body.every(findQuestion))
  ) {
    throw new InputError({
      body: 'Send one request at a time, as named fields.',
    });
  }
  const leaves = listLeaves(body).filter(leaf => leaf.value);
  if (
    leaves.length > MAX_ANSWER_COUNT ||
    sumBy(leaves, 'value.length') > MAX_TOTAL_LENGTH
  ) {
    throw new InputError({
      body: `A request can hold up to ${MAX_ANSWER_COUNT} answers and ${MAX_TOTAL_LENGTH.toLocaleString('en-US')} characters.`,
    });
  }
  return leaves.map(toAnswer).filter(answer => !isTechnicalName(answer.name));
};
