// Where a screen is drawn: alone ('single'), or in the wide layout's 'list' or 'detail' pane.
import { createContext, useContext } from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import { useAccount } from './useAccount';

const OFFICE_MIN_WIDTH = 1024;

// A native stack shows one screen at a time.
export const SUPPORTS_PANES = Platform.OS === 'web';

export const PaneContext = createContext('single');

export const usePane = () => useContext(PaneContext);

export const useIsOfficeLayout = () => {
  const { width } = useWindowDimensions();
  const account = useAccount();
  return SUPPORTS_PANES && account !== null && width >= OFFICE_MIN_WIDTH;
};
