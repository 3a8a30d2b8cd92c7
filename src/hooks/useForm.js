// Formik bound to a domain schema. `onSubmit` receives normalized values; an error that it
// throws is shown beside its field when the form has that field, and as a toast otherwise.
import { getIn, setIn, setNestedObjectValues, useFormik } from 'formik';
import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';
import { tryValidateInput, validateInput } from '../../domain/validation';
import { showError } from '../services/feedback';
import { useAction } from './useAction';

const toFormikErrors = fields =>
  Object.entries(fields).reduce(
    (errors, [path, message]) => setIn(errors, path, message),
    {},
  );

/** Returns the Formik bag plus `submit(...args)`, which passes `args` on to `onSubmit` after the values. */
export const useForm = ({ schema, initialValues, onSubmit }) => {
  // Formik's own validation is asynchronous, and renders the whole form twice per keystroke.
  const formik = useFormik({
    initialValues,
    validateOnChange: false,
    validateOnBlur: false,
  });
  const validateValues = useLatestCallback(values =>
    formik.setErrors(toFormikErrors(tryValidateInput(schema, values).fields)),
  );
  useEffect(() => {
    // The timeout lets the keystroke be drawn first.
    const timer = setTimeout(validateValues, 0, formik.values);
    return () => clearTimeout(timer);
  }, [formik.values, validateValues]);

  const showSubmitError = error => {
    const fieldPaths = Object.keys(error.fields ?? {});
    if (!fieldPaths.some(path => getIn(formik.values, path) !== undefined)) {
      showError(error);
      return;
    }
    const errors = toFormikErrors(error.fields);
    formik.setFormikState(state => ({
      ...state,
      errors,
      touched: setNestedObjectValues(errors, true),
      submitCount: state.submitCount + 1,
    }));
  };

  const [submit, isSubmitting] = useAction(async (...args) => {
    try {
      await onSubmit(validateInput(schema, formik.values), ...args);
    } catch (error) {
      showSubmitError(error);
    }
  });

  return { ...formik, submit, isSubmitting };
};
