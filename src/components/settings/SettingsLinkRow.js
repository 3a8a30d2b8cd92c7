// A settings row that opens a screen.
import { useNavigation } from '@react-navigation/native';
import ListRow from '../common/ListRow';

const SettingsLinkRow = ({ screenName, ...rowProps }) => {
  const navigation = useNavigation();
  return (
    <ListRow onPress={() => navigation.navigate(screenName)} {...rowProps} />
  );
};

export default SettingsLinkRow;
