// A screen that holds a form from useForm: a fixed submit button, or a custom `footer`,
// and a question before unsaved input is discarded.
import { FormikProvider } from 'formik';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import {
  ErrorElementsContext,
  useRevealFirstError,
} from '../../hooks/useRevealFirstError';
import Button from '../common/Button';
import Text from '../common/Text';
import StackScreen from '../layout/StackScreen';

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
  useDiscardGuard(form.dirty && !form.isSubmitting);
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
