// Edits a list field of the enclosing form, one item at a time. An item stays open until it is
// valid, so no error is ever hidden inside a closed row.
import { getIn, setNestedObjectValues, useFormikContext } from 'formik';
import isEqual from 'lodash-es/isEqual.js';
import { useMemo, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { validateListItem } from '../../domain/listField';

const NO_INDEX = -1;

/** An item that still equals `blankItem` is dropped when it closes. `openItem` has a stable identity. */
export const useListEditor = ({ name, itemSchema, blankItem }) => {
  const form = useFormikContext();
  const items = getIn(form.values, name);
  const parsedItems = useMemo(
    () => items.map(item => validateListItem(itemSchema, item).value),
    [items, itemSchema],
  );
  const [openIndex, setOpenIndex] = useState(parsedItems.indexOf(null));
  const error = getIn(form.errors, name);
  const openedItem = items[openIndex];
  const otherItems = items.filter((item, index) => index !== openIndex);
  const isBlank = isEqual(openedItem, blankItem);
  const keptItems = isBlank ? otherItems : items;

  const showItems = (nextItems, nextOpenIndex) => {
    form.setFieldValue(name, nextItems);
    form.setFieldTouched(name, false, false);
    setOpenIndex(nextOpenIndex);
  };

  const leaveOpenItem = (nextItems, nextOpenIndex) => {
    const { fields } = validateListItem(itemSchema, openedItem);
    if (!openedItem || isBlank || Object.keys(fields).length === 0) {
      showItems(nextItems, nextOpenIndex);
    } else {
      form.setFieldTouched(
        `${name}[${openIndex}]`,
        setNestedObjectValues(fields, true),
      );
    }
  };

  return {
    parsedItems,
    openIndex,
    listError:
      typeof error === 'string' && getIn(form.touched, name) ? error : null,
    openItem: useLatestCallback(index =>
      leaveOpenItem(keptItems, keptItems.indexOf(items[index])),
    ),
    addItem: () =>
      leaveOpenItem([...keptItems, { ...blankItem }], keptItems.length),
    closeItem: () => leaveOpenItem(keptItems, NO_INDEX),
    removeItem: () => showItems(otherItems, NO_INDEX),
  };
};
