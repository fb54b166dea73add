import { formatDay, formatTime } from '../../../utils/format';

/** @param {string} time */
export const formatMoment = (time) => `${formatDay(time)}, ${formatTime(time)}`;
