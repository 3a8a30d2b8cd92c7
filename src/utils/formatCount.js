// Formats a count with its noun: `1 change`, `1,200 changes`.
import { formatNumber } from '../../domain/numbers';

export const formatCount = (count, singular, plural = `${singular}s`) =>
  `${formatNumber(count)} ${count === 1 ? singular : plural}`;
