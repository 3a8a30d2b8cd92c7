// Arranges appointments into weeks, days and side-by-side lanes.
import range from 'lodash-es/range.js';
import sortBy from 'lodash-es/sortBy.js';
import { doRangesIntersect } from './appointments.js';
import { toDayRange } from './scheduleTimes.js';
import { addDays, toZonedMoment } from './time.js';

const MINUTES_PER_DAY = 24 * 60;
const WORKING_HOURS = { first: 7, last: 18 };
/** Shorter appointments are drawn at this length, so that they can be tapped. */
const MIN_BLOCK_MINUTES = 30;

/** Weeks start on Sunday. */
export const getWeekStart = date => addDays(date, -new Date(date).getUTCDay());

/** Returns the seven days from `weekStart` as `{ date, startAt, endAt }`. */
export const listWeekDays = (weekStart, timeZone) =>
  range(7).map(dayIndex => {
    const date = addDays(weekStart, dayIndex);
    return { date, ...toDayRange(date, date, timeZone) };
  });

/** Adds `appointments` to each of `days`. One that spans midnight belongs to both days. */
export const distributeOverDays = (appointments, days) =>
  days.map(day => ({
    ...day,
    appointments: appointments.filter(appointment =>
      doRangesIntersect(appointment, day),
    ),
  }));

/** Returns the wall-clock minute of `instant`, clamped to `day`. */
export const toMinuteOfDay = (instant, day, timeZone) => {
  if (instant <= day.startAt) {
    return 0;
  }
  if (instant >= day.endAt) {
    return MINUTES_PER_DAY;
  }
  const time = toZonedMoment(instant, timeZone);
  return time.hour() * 60 + time.minute();
};

/** Returns `[{ appointment, startMinute, endMinute }]` for a day from distributeOverDays. */
export const listDayBlocks = (day, timeZone) =>
  day.appointments.map(appointment => {
    const startMinute = Math.min(
      toMinuteOfDay(appointment.startAt, day, timeZone),
      MINUTES_PER_DAY - MIN_BLOCK_MINUTES,
    );
    const endMinute = Math.max(
      toMinuteOfDay(appointment.endAt, day, timeZone),
      startMinute + MIN_BLOCK_MINUTES,
    );
    return { appointment, startMinute, endMinute };
  });

const splitIntoClusters = blocks => {
  const clusters = [];
  let clusterEndMinute = 0;
  for (const block of sortBy(blocks, 'startMinute')) {
    if (block.startMinute >= clusterEndMinute) {
      clusters.push([]);
    }
    clusters.at(-1).push(block);
    clusterEndMinute = Math.max(clusterEndMinute, block.endMinute);
  }
  return clusters;
};

/** Adds `laneIndex` and `laneCount` to each block, so that overlapping blocks share the width. */
export const assignLanes = blocks =>
  splitIntoClusters(blocks).flatMap(cluster => {
    const laneEndMinutes = [];
    const laneIndexes = [];
    for (const { startMinute, endMinute } of cluster) {
      const freeIndex = laneEndMinutes.findIndex(end => end <= startMinute);
      const laneIndex = freeIndex === -1 ? laneEndMinutes.length : freeIndex;
      laneEndMinutes[laneIndex] = endMinute;
      laneIndexes.push(laneIndex);
    }
    return cluster.map((block, index) => ({
      ...block,
      laneIndex: laneIndexes[index],
      laneCount: laneEndMinutes.length,
    }));
  });

/** Returns the working day's hours, extended to hold every block and `nowMinute`, which may be null. */
export const listTimelineHours = (blocks, nowMinute) => {
  const hours = [
    ...blocks.flatMap(block => [block.startMinute, block.endMinute - 1]),
    ...(nowMinute === null ? [] : [nowMinute]),
  ].map(minute => Math.floor(minute / 60));
  return range(
    Math.min(WORKING_HOURS.first, ...hours),
    Math.max(WORKING_HOURS.last, ...hours) + 1,
  );
};

/**
 * Returns `[{ hour, startMinute }]` for each of `hours` that has free time, with its first free minute.
 * `blocks` come from assignLanes. One that shares the width leaves room beside it, so it takes no slot.
 */
export const listFreeSlots = (hours, blocks) => {
  const sortedBlocks = sortBy(
    blocks.filter(block => block.laneCount === 1),
    'startMinute',
  );
  const skipBlock = (minute, block) =>
    block.startMinute <= minute ? Math.max(minute, block.endMinute) : minute;
  return hours
    .map(hour => ({
      hour,
      startMinute: sortedBlocks.reduce(skipBlock, hour * 60),
    }))
    .filter(({ hour, startMinute }) => startMinute < (hour + 1) * 60);
};

export const formatHour = hour =>
  `${hour % 12 || 12} ${hour < 12 ? 'AM' : 'PM'}`;
