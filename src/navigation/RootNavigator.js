// Chooses between the signed-out and signed-in screens.
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import BrandMark from '../components/common/BrandMark';
import AppFailureScreen from '../components/layout/AppFailureScreen';
import { colors } from '../constants/theme';
import { AccountContext } from '../hooks/useAccount';
import { useSession } from '../hooks/useSession';
import AppNavigator from './AppNavigator';

const RootNavigator = () => {
  const session = useSession();
  const { status, account, hasSignedOut } = useStore(session.store);

  if (status === 'loading') {
    return (
      <View style={styles.launchScreen}>
        <BrandMark size={96} />
      </View>
    );
  }
  if (status === 'failed') {
    return <AppFailureScreen onRetry={session.restore} />;
  }
  return (
    <AccountContext value={account}>
      <AppNavigator account={account} shouldResumeLink={!hasSignedOut} />
    </AccountContext>
  );
};

const styles = StyleSheet.create({
  launchScreen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.page,
  },
});

export default RootNavigator;
