// A schema builder for bounded lists of objects.
import { mixed, ValidationError } from 'yup';
import { InputError, validateInput } from './validation.js';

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

/**
 * Results are cached by item identity, so a keystroke in a form validates only the item that
 * changed. Items must not be mutated. A list longer than `maxCount` is refused unread.
 */
export const listField = (label, itemSchema, { maxCount }) => {
  const resultsByItem = new WeakMap();

  const validateItem = item => {
    if (item === null || typeof item !== 'object') {
      return tryValidateInput(itemSchema, item);
    }
    if (!resultsByItem.has(item)) {
      const result = tryValidateInput(itemSchema, item);
      resultsByItem.set(item, result).set(result.value ?? item, result);
    }
    return resultsByItem.get(item);
  };

  return mixed()
    .nullable()
    .default(() => [])
    .transform(items =>
      Array.isArray(items) && items.length <= maxCount
        ? items.map(item => validateItem(item).value ?? item)
        : (items ?? []),
    )
    .test((items, { path, createError }) => {
      if (!Array.isArray(items)) {
        return createError({ message: `${label} must be a list.` });
      }
      if (items.length > maxCount) {
        return createError({
          message: `There can be up to ${maxCount} ${label.toLowerCase()}.`,
        });
      }
      const errors = items.flatMap((item, index) =>
        Object.entries(validateItem(item).fields).map(([key, message]) =>
          createError({
            path: `${path}[${index}].${key}`,
            message: () => message,
          }),
        ),
      );
      return errors.length === 0 || new ValidationError(errors);
    });
};
