import {groupEvents} from '../../tools/events/groupEvents';

const today = '2026-05-10';
const events = [
  {id: 'next-month', date: '2026-06-10', status: 'draft'},
  {id: 'tomorrow', date: '2026-05-11', status: 'draft'},
  {id: 'archived', date: today, status: 'archived'},
  {id: 'today', date: today, status: 'active'},
  {id: 'yesterday', date: '2026-05-09', status: 'active'},
];

const getIdsBySection = ({sections}) =>
  sections.map(section => [section.name, section.events.map(({id}) => id)]);

it('features today’s event unless it is archived', () => {
  expect(groupEvents(events, {today}).featured.id).toBe('today');
});

it('features the event that is being shot instead of today’s', () => {
  const {featured} = groupEvents(events, {today, shootingEventId: 'yesterday'});

  expect(featured.id).toBe('yesterday');
});

it('lists the other events once, with the nearest upcoming one first', () => {
  expect(getIdsBySection(groupEvents(events, {today}))).toEqual([
    ['upcoming', ['tomorrow', 'next-month']],
    ['earlier', ['yesterday']],
    ['archived', ['archived']],
  ]);
});
