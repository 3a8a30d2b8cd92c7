// Limits a long list to `rowCount` rows in its first frame.
import { useIsFirstFrame } from './useIsFirstFrame';

export const useFirstRows = (rows, rowCount) =>
  useIsFirstFrame() ? rows.slice(0, rowCount) : rows;
