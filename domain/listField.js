// A schema builder for bounded lists of objects.
import isObject from 'lodash-es/isObject.js';
import memoize from 'lodash-es/memoize.js';
import { mixed, ValidationError } from 'yup';
import { tryValidateInput } from './validation.js';

const getResultCache = memoize(() => new WeakMap());

/**
 * Like tryValidateInput, and cached by the identity of `item`, which must not be mutated.
 * A keystroke in a form then validates only the item that changed.
 */
export const validateListItem = (itemSchema, item) => {
  const resultsByItem = getResultCache(itemSchema);
  if (resultsByItem.has(item)) {
    return resultsByItem.get(item);
  }
  const result = tryValidateInput(itemSchema, item);
  [item, result.value]
    .filter(isObject)
    .forEach(key => resultsByItem.set(key, result));
  return result;
};

/** A list longer than `maxCount` is refused before any item is validated. */
export const listField = (label, itemSchema, { maxCount }) =>
  mixed()
    .nullable()
    .default(() => [])
    .transform(items =>
      Array.isArray(items) && items.length <= maxCount
        ? items.map(item => validateListItem(itemSchema, item).value ?? item)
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
        Object.entries(validateListItem(itemSchema, item).fields).map(
          ([key, message]) =>
            createError({
              path: `${path}[${index}].${key}`,
              message: () => message,
            }),
        ),
      );
      return errors.length === 0 || new ValidationError(errors);
    });
