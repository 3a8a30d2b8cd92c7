// Two-step sign-in. Its steps share one screen, so that no secret enters a link or navigation state.
import { useState } from 'react';
import ErrorState from '../../components/common/ErrorState';
import LoadingState from '../../components/common/LoadingState';
import StackScreen from '../../components/layout/StackScreen';
import AuthenticatorForm from '../../components/settings/AuthenticatorForm';
import RecoveryCodes from '../../components/settings/RecoveryCodes';
import TwoStepStatusForm from '../../components/settings/TwoStepStatusForm';
import { useAccount } from '../../hooks/useAccount';
import { useServerQuery } from '../../hooks/useServerQuery';
import { fetchTwoStepStatus } from '../../services/accountService';

const TwoStepScreen = () => {
  const { api } = useAccount();
  const {
    data: status,
    error,
    refetch,
  } = useServerQuery({ queryKey: ['twoStep'], fetchData: fetchTwoStepStatus });
  const [{ secret, uri, recoveryCodes }, setLastResponse] = useState({});

  const sendRequest = async (serviceFunction, credential) => {
    setLastResponse(await serviceFunction(api, credential));
    await refetch();
  };

  if (recoveryCodes) {
    return (
      <RecoveryCodes
        recoveryCodes={recoveryCodes}
        onDone={() => setLastResponse({})}
      />
    );
  }
  if (secret) {
    return (
      <AuthenticatorForm secret={secret} uri={uri} onRequest={sendRequest} />
    );
  }
  if (status) {
    return (
      <TwoStepStatusForm
        key={status.isEnabled}
        status={status}
        onRequest={sendRequest}
      />
    );
  }
  return (
    <StackScreen title="Two-step sign-in">
      {error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <LoadingState />
      )}
    </StackScreen>
  );
};

export default TwoStepScreen;
