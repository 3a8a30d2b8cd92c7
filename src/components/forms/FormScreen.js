// A screen that holds a form from useForm: a fixed submit button, or a custom `footer`,
// and a question before unsaved input is discarded.
import { FormikProvider } from 'formik';
import isEqualWith from 'lodash-es/isEqualWith.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import {
  ErrorElementsContext,
  useRevealFirstError,
} from '../../hooks/useRevealFirstError';
import Button from '../common/Button';
import Text from '../common/Text';
import StackScreen from '../layout/StackScreen';

// A field that starts as null holds '' once its text is deleted.
const compareBlanks = (first, second) =>
  (first ?? '') === (second ?? '') ? true : undefined;

const hasUnsavedInput = ({ initialValues, values }) =>
  !isEqualWith(initialValues, values, compareBlanks);

const FormScreen = ({
  form,
  submitLabel = 'Save',
  submitVariant,
  footer,
  ...screenProps
}) => {
  const { scrollViewRef, errorElements } = useRevealFirstError(
    form.submitCount,
  );
  useDiscardGuard(hasUnsavedInput(form) && !form.isSubmitting);
  return (
    <FormikProvider value={form}>
      <ErrorElementsContext value={errorElements}>
        <StackScreen
          scrollViewRef={scrollViewRef}
          footer={
            <>
              {form.submitCount > 0 && !form.isValid && (
                <Text variant="label" color="danger">
                  Not saved. Check the fields marked in red.
                </Text>
              )}
              {footer ?? (
                <Button
                  label={submitLabel}
                  variant={submitVariant}
                  isBusy={form.isSubmitting}
                  onPress={form.submit}
                />
              )}
            </>
          }
          {...screenProps}
        />
      </ErrorElementsContext>
    </FormikProvider>
  );
};

export default FormScreen;
