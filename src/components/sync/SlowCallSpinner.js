// Spins in the header while a call that the user is waiting for runs long.
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';
import { colors } from '../../constants/theme';
import { useAccount } from '../../hooks/useAccount';

const SlowCallSpinner = ({ color }) => {
  const hasSlowRequest = useStore(
    useAccount().api.store,
    state => state.slowRequestCount > 0,
  );
  return (
    hasSlowRequest && (
      <ActivityIndicator
        aria-label="Waiting for the server"
        color={colors[color]}
      />
    )
  );
};

export default SlowCallSpinner;
