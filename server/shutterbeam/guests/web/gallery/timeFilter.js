import {bindActions, cloneTemplate, getElement} from '../common/dom';
import {requestEvent} from '../common/http';
import {formatCount, pageData, t} from '../common/page';
import {formatDay, formatTime, getDay} from './format';
import {closeSheets, openSheet} from './sheets';

const HOUR_MS = 60 * 60 * 1000;

// The hours that have photos, newest first.
let hours = pageData.hours;
// Either `day`, a YYYY-MM-DD to show alone, or `hour`, the start of the newest hour to show.
let filter = {};

const getEndTime = hour => new Date(Date.parse(hour) + HOUR_MS);

/** Returns the query parameters of the current filter. */
export const getFilterParameters = () => ({
  ...(filter.day && {day: filter.day}),
  ...(filter.hour && {before: getEndTime(filter.hour).toISOString()}),
});

export const matchesFilter = ({takenAt}) =>
  (!filter.day || getDay(takenAt) === filter.day) &&
  (!filter.hour || new Date(takenAt) < getEndTime(filter.hour));

/** Maps each day to its hours, keeping their order. */
const groupHoursByDay = () => {
  const days = new Map();
  for (const hour of hours) {
    const day = getDay(hour.start);
    days.set(day, [...(days.get(day) ?? []), hour]);
  }
  return days;
};

const createDayChip = (label, day) => {
  const chip = cloneTemplate('day-template');
  chip.textContent = label;
  chip.dataset.day = day;
  chip.setAttribute('aria-pressed', day === (filter.day ?? ''));
  return chip;
};

const renderChips = () => {
  const days = [...groupHoursByDay()].reverse();
  const chips = days.map(([day, [{start}]]) =>
    createDayChip(formatDay(start), day),
  );
  const hasDayTabs = filter.day || (days.length > 1 && !filter.hour);
  getElement('day-chips').hidden = !hasDayTabs;
  getElement('day-chips').replaceChildren(
    createDayChip(t('time.all_days'), ''),
    ...chips,
  );
  getElement('hour-notice').hidden = !filter.hour;
  if (filter.hour) {
    getElement('hour-label').textContent = t('time.from_hour', {
      day: formatDay(filter.hour),
      time: formatTime(filter.hour),
    });
  }
};

const createHourButton = ({start, count}, maxCount) => {
  const button = cloneTemplate('hour-template');
  const [time, bar, total] = button.children;
  button.dataset.hour = start;
  time.textContent = formatTime(start);
  bar.style.width = `${(100 * count) / maxCount}%`;
  total.textContent = formatCount('gallery.photo_count', count);
  return button;
};

const renderHourList = () => {
  const maxCount = Math.max(...hours.map(hour => hour.count));
  const sections = [...groupHoursByDay().values()].flatMap(dayHours => {
    const [heading, menu] = cloneTemplate('day-hours-template').children;
    heading.textContent = formatDay(dayHours[0].start);
    menu.append(...dayHours.map(hour => createHourButton(hour, maxCount)));
    return [heading, menu];
  });
  getElement('hour-list').replaceChildren(...sections);
  getElement('no-hours').hidden = hours.length > 0;
};

/** Adds live photos' hours. Their counts are refreshed when the sheet opens. */
export const addHours = photos => {
  const knownHours = new Set(hours.map(({start}) => start));
  const newHours = new Set(
    photos
      .map(({takenAt}) => takenAt.replace(/:\d\d:[\d.]+/, ':00:00'))
      .filter(start => !knownHours.has(start)),
  );
  hours = [...hours, ...[...newHours].map(start => ({start, count: 1}))].sort(
    (first, second) => Date.parse(second.start) - Date.parse(first.start),
  );
};

export const initializeTimeFilter = onChange => {
  const setFilter = nextFilter => {
    filter = nextFilter;
    closeSheets();
    renderChips();
    onChange();
  };

  const openHourList = async () => {
    renderHourList();
    openSheet('time-sheet');
    // Without a network, the hours that the page knows stay usable.
    const timeline = await requestEvent('/timeline').catch(() => null);
    if (timeline && JSON.stringify(timeline.hours) !== JSON.stringify(hours)) {
      hours = timeline.hours;
      renderHourList();
    }
  };

  bindActions(document.body, {
    'open-hours': openHourList,
    'show-new': renderChips,
    'clear-hour': () => setFilter({}),
    'select-day': ({dataset: {day}}) => {
      setFilter({day});
      document.querySelector(`[data-day="${day}"]`)?.focus();
    },
    'select-hour': ({dataset: {hour}}) => setFilter({hour}),
  });
  renderChips();
};
