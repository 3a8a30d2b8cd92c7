// Opens an app link, such as /leads/<id>. Unlike useLinkTo it names the source screen, which the wide layout needs.
import { useLinkBuilder, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

export const useOpenPath = () => {
  const navigation = useNavigation();
  const { buildAction } = useLinkBuilder();
  return useCallback(
    path => navigation.dispatch(buildAction(path)),
    [navigation, buildAction],
  );
};
