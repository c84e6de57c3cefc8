import { screen, waitFor } from '@testing-library/react-native';

import { formatDay } from '@/lib/dates';

import { enterText, expectText, openApp, pickDate, press, setOnline } from './support/app';
import { createEvent, getEvent, getInstant } from './support/events';
import { addMember, callApi, createClass, getDay } from './support/server';

test('a new meeting keeps its picked Warsaw time and appears in the agenda', async () => {
  const school = await createClass();
  await openApp(school.treasurer, { location: '/calendar' });

  await press('Upcoming', 'radio');
  await press('New event');
  await press('Meeting', 'radio');
  await enterText('Title', 'Spring meeting');
  await pickDate('Start', getDay(40));
  await pickDate('Start time', getDay(40), '17:30');
  await press('Add event');

  await expectText('Spring meeting');
  const path = `${school.path}/events?startDate=${getDay(0)}&endDate=${getDay(50)}`;
  const [{ start, end }] = await callApi(school.treasurer, 'GET', path);
  expect([new Date(start).toISOString(), new Date(end).toISOString()]).toEqual([
    getInstant(40, '17:30'),
    getInstant(40, '19:30'),
  ]);
});

test('a new meeting is proposed for the evening', async () => {
  await openApp((await createClass()).treasurer, { location: '/event/new' });

  await press('Meeting', 'radio');

  await expectText('17:00');
  await expectText('19:00');
});

test('the grid marks a day with an event, and lists only the shown month', async () => {
  const school = await createClass();
  await createEvent(school, { dayOffset: 0 });
  await openApp(school.treasurer, { location: '/calendar' });

  await press(`${formatDay(getDay(0), 'full', 'en')}, today, 1 event`, 'radio');
  await expectText('Winter meeting');
  await press('Next month');

  await expectText('No events this month');
});

test('an answer given on the Dashboard is counted', async () => {
  const school = await createClass();
  const parent = await addMember(school, { children: [school.children[0]] });
  const meeting = await createEvent(school);
  await openApp(parent);

  await press('Going');

  await expectText('Answer saved');
  expect((await getEvent(school, meeting)).meeting).toMatchObject({ yesCount: 1, noCount: 0 });
});

test('the treasurer sees who answered', async () => {
  const school = await createClass();
  const parent = await addMember(school, { children: [school.children[0]] });
  const meeting = await createEvent(school);
  await callApi(parent, 'POST', `${meeting.path}/attendance`, { answer: 'no' });

  await openApp(school.treasurer, meeting);

  await expectText('Will not attend');
  await expectText('Piotr Dąbrowski');
});

test('the treasurer changes the place of an event', async () => {
  const school = await createClass();
  await openApp(school.treasurer, await createEvent(school, { place: 'Room 21' }));

  await press('More actions');
  await press('Edit');
  await enterText('Place (optional)', 'Gym');
  await press('Save');

  await expectText('Gym');
});

test('a deleted event leaves the Dashboard', async () => {
  const school = await createClass();
  await createEvent(school);
  await openApp(school.treasurer);

  await press('Winter meeting');
  await press('More actions');
  await press('Delete event');
  await expectText('Delete “Winter meeting”?');
  await press('Delete event');

  await expectText('Class balance');
  await waitFor(() => expect(screen.queryAllByText('Winter meeting').length).toBe(0));
});

test('an event opens in the device calendar’s form', async () => {
  const school = await createClass();
  const meeting = await createEvent(school, { place: 'Room 21' });
  const { adapters } = await openApp(school.treasurer, meeting);

  await press('Add to my calendar');

  expect(adapters.calendar.openEventForm).toHaveBeenCalledWith({
    title: 'Winter meeting',
    startDate: new Date(getInstant(10, '17:30')),
    endDate: new Date(getInstant(10, '19:00')),
    location: 'Room 21',
    notes: '',
  });
});

test('denied calendar access says where to allow it', async () => {
  const school = await createClass();
  const { adapters } = await openApp(school.treasurer, await createEvent(school));
  adapters.calendar.openEventForm.mockResolvedValue('denied');

  await press('Add to my calendar');

  await expectText(/Allow it in your phone's settings/);
});

test('a teacher’s Dashboard has the events and no money', async () => {
  const school = await createClass();
  const teacher = await addMember(school, { role: 'teacher' });
  await createEvent(school);

  await openApp(teacher);

  await expectText('Winter meeting');
  expect(screen.getByRole('button', { name: 'Notifications, 1 unread' })).toBeOnTheScreen();
  expect(screen.queryByText(/PLN/)).toBeNull();
});

test('a teacher’s Dashboard leads from the next meeting to its attendance', async () => {
  const school = await createClass();
  const teacher = await addMember(school, { role: 'teacher' });
  await createEvent(school);
  await openApp(teacher);
  await expectText('In 10 days');

  await press('See who is coming');

  await expectText('Piotr Dąbrowski');
});

test('an answer given offline is pending until the phone reconnects', async () => {
  const school = await createClass();
  const meeting = await createEvent(school);
  await openApp(school.treasurer, meeting);
  await expectText('Will you be at the meeting?');
  await setOnline(false);

  await press('Not going');
  await expectText('Pending');
  await setOnline(true);

  await expectText('Not going: 1');
  await waitFor(() => expect(screen.queryAllByText('Pending').length).toBe(0));
});
