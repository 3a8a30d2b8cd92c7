// Limits a list that is not virtualized to `rowCount` rows in its first frame.
import { useIsFirstFrame } from './useIsFirstFrame';

export const useFirstRows = (rows, rowCount) =>
  useIsFirstFrame() ? rows.slice(0, rowCount) : rows;
