const SECTION_NAMES = ['today', 'upcoming', 'earlier', 'archived'];

const getSectionName = (event, today) => {
  if (event.status === 'archived') {
    return 'archived';
  }
  if (event.date === today) {
    return 'today';
  }
  return event.date > today ? 'upcoming' : 'earlier';
};

/**
 * Splits `events`, which are ordered newest date first, into the featured event
 * (the one being shot, or else today's) and the non-empty sections.
 */
export const groupEvents = (events, {today, shootingEventId}) => {
  const featured =
    events.find(event => event.id === shootingEventId) ??
    events.find(event => getSectionName(event, today) === 'today');

  const sections = SECTION_NAMES.map(name => {
    const members = events.filter(
      event => event !== featured && getSectionName(event, today) === name,
    );
    return {name, events: name === 'upcoming' ? members.reverse() : members};
  });
  return {
    featured,
    sections: sections.filter(section => section.events.length > 0),
  };
};
