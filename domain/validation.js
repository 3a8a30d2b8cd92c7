// Runs a yup schema and reports failures per field, for forms and routes alike.
import { ValidationError } from 'yup';
import { findStructureProblem } from './inputStructure.js';

const YUP_NULL_SUFFIX = 'cannot be null';

export class InputError extends Error {
  /** `fields` maps a field path, such as `lineItems[0].qty`, to its user-facing message. */
  constructor(fields) {
    super(Object.values(fields)[0]);
    this.name = 'InputError';
    this.fields = fields;
  }
}

const assertObject = input => {
  if (input === null || typeof input !== 'object' || Array.isArray(input)) {
    throw new InputError({ body: 'Send the fields as a JSON object.' });
  }
};

const assertStructure = input => {
  for (const [key, value] of Object.entries(input)) {
    const problem = findStructureProblem(key, value);
    if (problem) {
      throw new InputError({ [key]: problem });
    }
  }
};

/** Returns the normalized value without unknown keys, or throws an InputError. */
export const validateInput = (schema, input, context) => {
  assertObject(input);
  assertStructure(input);
  try {
    return schema.validateSync(input, {
      abortEarly: false,
      stripUnknown: true,
      disableStackTrace: true,
      context,
    });
  } catch (error) {
    if (!ValidationError.isError(error)) {
      throw error;
    }
    const fields = {};
    for (const { path, type, message } of error.inner) {
      fields[path] ??=
        type === 'nullable' && message.endsWith(YUP_NULL_SUFFIX)
          ? `Give ${path} a value, or leave it out.`
          : message;
    }
    throw new InputError(fields);
  }
};

/** Returns `{ value, fields }`: the normalized value, or null and the message for each invalid path. */
export const tryValidateInput = (schema, input) => {
  try {
    return { value: validateInput(schema, input), fields: {} };
  } catch (error) {
    if (error instanceof InputError) {
      return { value: null, fields: error.fields };
    }
    throw error;
  }
};

/** Returns the entries of `next` whose values differ from those in `previous`. */
export const pickChangedFields = (previous, next) =>
  Object.fromEntries(
    Object.entries(next).filter(
      ([key, value]) =>
        JSON.stringify(value) !== JSON.stringify(previous[key] ?? null),
    ),
  );

/** Validates `patch` merged into `record`, so cross-field rules hold, and returns the changed fields. */
export const validatePatch = (schema, record, patch, context) => {
  assertObject(patch);
  return pickChangedFields(
    record,
    validateInput(schema, { ...record, ...patch }, context),
  );
};
