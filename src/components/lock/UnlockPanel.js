// The lock screen's controls.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { spacing } from '../../constants/theme';
import { useAppLock } from '../../hooks/useAppLock';
import { useSession } from '../../hooks/useSession';
import Button from '../common/Button';
import Notice from '../common/Notice';
import Text from '../common/Text';

const UnlockPanel = () => {
  const session = useSession();
  const appLock = useAppLock();
  const { error } = useStore(appLock.store);
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  return (
    <View style={styles.panel}>
      <Text role="heading" variant="title" style={styles.title}>
        Eavesline is locked
      </Text>
      {error && (
        <Notice
          tone="red"
          icon="alert-circle-outline"
          message={error.message}
        />
      )}
      <Button
        label="Unlock"
        icon="lock-open-outline"
        onPress={appLock.unlock}
      />
      {isConfirmingSignOut ? (
        <Notice
          tone="amber"
          message="You’ll need signal to sign in again. Unsent changes are kept."
        >
          <Button
            label="Sign out"
            variant="secondary"
            onPress={() => session.signOut({ shouldKeepUnsentWork: true })}
          />
        </Notice>
      ) : (
        <Button
          label="Sign in with password"
          variant="text"
          onPress={() => setIsConfirmingSignOut(true)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  panel: { width: '100%', maxWidth: 400, gap: spacing.md },
  title: { marginBottom: spacing.sm, textAlign: 'center' },
});

export default UnlockPanel;
