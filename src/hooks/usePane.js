// Where a screen is drawn: alone ('single'), or in the wide layout's 'list' or 'detail' pane.
import { createContext, useContext } from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import { useAccount } from './useAccount';

const OFFICE_MIN_WIDTH = 1024;

// A native stack shows one screen at a time.
export const SUPPORTS_PANES = Platform.OS === 'web';

export const PaneContext = createContext('single');

export const usePane = () => useContext(PaneContext);

export const isOfficeWidth = width =>
  SUPPORTS_PANES && width >= OFFICE_MIN_WIDTH;

export const useIsOfficeLayout = () => {
  const { width } = useWindowDimensions();
  const account = useAccount();
  return account !== null && isOfficeWidth(width);
};
