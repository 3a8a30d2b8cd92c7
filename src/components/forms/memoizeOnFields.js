// Formik's FastField, for a whole card: a keystroke elsewhere in the form does not render it.
import { FormikProvider, useFormikContext } from 'formik';
import { memo } from 'react';
import { shallow } from 'zustand/shallow';

/**
 * Returns `Component`, rendered again only when its props or one of `fieldNames` change. It must
 * read no other field, and must pass `setValues` a function, because the other values go stale.
 */
export const memoizeOnFields = (Component, fieldNames) => {
  const listFieldStates = ({ values, errors, touched }) =>
    fieldNames.flatMap(name => [values[name], errors[name], touched[name]]);

  const MemoizedSection = memo(
    ({ form, componentProps }) => (
      <FormikProvider value={form}>
        <Component {...componentProps} />
      </FormikProvider>
    ),
    (previous, next) =>
      shallow(previous.componentProps, next.componentProps) &&
      shallow(listFieldStates(previous.form), listFieldStates(next.form)),
  );

  const FormSection = componentProps => (
    <MemoizedSection
      form={useFormikContext()}
      componentProps={componentProps}
    />
  );
  return FormSection;
};
