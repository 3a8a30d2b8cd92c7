// The password that confirms a sensitive change, and the two-step code once the server has asked for it.
import { useFormikContext } from 'formik';
import { useState } from 'react';
import CodeField from '../auth/CodeField';
import PasswordField from '../forms/PasswordField';

export const BLANK_IDENTITY = { password: '', twoStepCode: '' };

const IdentityFields = ({ passwordLabel = 'Password' }) => {
  const { errors } = useFormikContext();
  const [needsCode, setNeedsCode] = useState(false);
  if (errors.twoStepCode && !needsCode) {
    setNeedsCode(true);
  }
  return (
    <>
      <PasswordField
        name="password"
        label={passwordLabel}
        hint="To confirm it’s you."
      />
      {needsCode && (
        <CodeField
          name="twoStepCode"
          hint="From your authenticator app, or a recovery code."
          inputMode="text"
          autoCapitalize="characters"
          autoFocus
        />
      )}
    </>
  );
};

export default IdentityFields;
