// Opens an app link from a screen. Unlike useLinkTo, the action names that screen as its source,
// which the wide layout needs in order to replace the detail pane.
import { useLinkBuilder, useNavigation } from '@react-navigation/native';

export const useOpenLink = () => {
  const navigation = useNavigation();
  const { buildAction } = useLinkBuilder();
  return path => navigation.dispatch(buildAction(path));
};
