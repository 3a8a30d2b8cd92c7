// New recovery codes, which are shown only this once.
import { StyleSheet } from 'react-native';
import { formatCode } from '../../../domain/accounts';
import { useCopyText } from '../../hooks/useCopyText';
import Button from '../common/Button';
import Card from '../common/Card';
import Columns from '../common/Columns';
import Notice from '../common/Notice';
import Text from '../common/Text';
import StackScreen from '../layout/StackScreen';

const RecoveryCodes = ({ recoveryCodes, onDone }) => {
  const copyText = useCopyText();
  const formattedCodes = recoveryCodes.map(code => formatCode(code, 5, '-'));
  return (
    <StackScreen
      title="Recovery codes"
      subtitle="Two-step sign-in is on"
      footer={<Button label="I’ve saved them" onPress={onDone} />}
    >
      <Notice
        tone="amber"
        message="Keep these somewhere other than this phone. If you lose it, each code signs you in once. They won’t be shown again."
      />
      <Card>
        <Columns>
          {formattedCodes.map(code => (
            <Text key={code} variant="strong" selectable style={styles.code}>
              {code}
            </Text>
          ))}
        </Columns>
        <Button
          variant="secondary"
          icon="content-copy"
          label="Copy codes"
          onPress={() => copyText(formattedCodes.join('\n'), 'Codes copied')}
        />
      </Card>
    </StackScreen>
  );
};

const styles = StyleSheet.create({
  code: { textAlign: 'center' },
});

export default RecoveryCodes;
