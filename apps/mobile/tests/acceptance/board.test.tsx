import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking, RefreshControl } from 'react-native';

import { enterText, expectText, openApp, press, setOnline } from './support/app';
import { postAnnouncement } from './support/events';
import { createPhoto } from './support/media';
import { addMember, callApi, createClass } from './support/server';

async function createCommentedAnnouncement() {
  const school = await createClass();
  const parent = await addMember(school, { children: [school.children[0]] });
  const announcement = await postAnnouncement(school);
  await callApi(parent, 'POST', `${announcement.path}/comments`, { body: 'We have a dragon.' });
  return { school, parent, announcement };
}

test('the treasurer posts an announcement with a photo', async () => {
  const school = await createClass();
  const { adapters } = await openApp(school.treasurer, { location: '/board' });
  adapters.media.selectFiles(createPhoto());

  await press('New announcement');
  await enterText('Title', 'Costumes');
  await enterText('Message', 'Bring one on Friday.');
  await press('Add attachment');
  await press('Choose from gallery');
  await screen.findByRole('button', { name: 'Remove receipt.jpg' });
  await press('Post');

  await expectText('1 attachment');
});

test('a pinned announcement moves above a newer one', async () => {
  const school = await createClass();
  await postAnnouncement(school, 'Older');
  await postAnnouncement(school, 'Newer');
  await openApp(school.treasurer, { location: '/board' });

  await press('Older');
  await press('More actions');
  await press('Pin to the top');
  await expectText('Pinned');
  await press('Back');

  await expectText('Newer');
  const { results } = await callApi(school.treasurer, 'GET', `${school.path}/announcements`);
  expect(results.map(({ title }) => title)).toEqual(['Older', 'Newer']);
});

test('the author edits an announcement', async () => {
  const school = await createClass();
  await openApp(school.treasurer, await postAnnouncement(school));

  await press('More actions');
  await press('Edit');
  await enterText('Message', 'Bring one on Monday.');
  await press('Save');

  await expectText('Bring one on Monday.');
  await expectText(/edited$/);
});

test('a deleted announcement leaves the board', async () => {
  const school = await createClass();
  await postAnnouncement(school);
  await openApp(school.treasurer, { location: '/board' });

  await press('Costumes');
  await press('More actions');
  await press('Delete announcement');
  await expectText('Delete this announcement?');
  await press('Delete announcement');

  await expectText('No announcements yet');
});

test('a parent is not offered posting', async () => {
  const { parent } = await createCommentedAnnouncement();

  await openApp(parent, { location: '/board' });

  await expectText('1 comment');
  expect(screen.queryByRole('button', { name: 'New announcement' })).toBeNull();
});

test('a parent comments on the announcement from the Dashboard', async () => {
  const { parent } = await createCommentedAnnouncement();
  await openApp(parent);

  await press('Costumes');
  await enterText('Write a comment', 'And a pirate hat.');
  await press('Send comment');

  await expectText('And a pirate hat.');
  expect(await screen.findByDisplayValue('')).toBeOnTheScreen();
});

test('a comment over the limit cannot be sent and keeps its text', async () => {
  const { parent, announcement } = await createCommentedAnnouncement();
  await openApp(parent, announcement);

  await enterText('Write a comment', 'a'.repeat(1001));

  expect(screen.getByRole('button', { name: 'Send comment' })).toBeDisabled();
  expect(screen.getByLabelText('Write a comment')).toHaveDisplayValue('a'.repeat(1001));
});

test('a web address in a comment opens in the browser', async () => {
  const { parent, announcement } = await createCommentedAnnouncement();
  await callApi(parent, 'POST', `${announcement.path}/comments`, {
    body: 'Masks: https://example.com/masks.',
  });
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openApp(parent, announcement);

  await press('https://example.com/masks', 'link');

  expect(openUrl).toHaveBeenCalledWith('https://example.com/masks');
});

test('pulling to refresh the comments ends at once while offline', async () => {
  const { parent, announcement } = await createCommentedAnnouncement();
  await openApp(parent, announcement);
  await expectText('We have a dragon.');
  await setOnline(false);

  await act(async () => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());

  expect(screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.refreshing).toBe(false);
});

test('the author edits a comment', async () => {
  const { parent, announcement } = await createCommentedAnnouncement();
  await openApp(parent, announcement);

  await press('Comment by Piotr Dąbrowski');
  await press('Edit comment');
  await enterText('Message', 'We have two dragons.');
  await press('Save');

  await expectText('We have two dragons.');
});

test('the treasurer deletes a parent’s comment', async () => {
  const { school, announcement } = await createCommentedAnnouncement();
  await openApp(school.treasurer, announcement);

  await press('Comment by Piotr Dąbrowski');
  await press('Delete comment');
  await expectText('Delete this comment?');
  await press('Delete comment');

  await expectText('No comments yet. Write the first one.');
});

test('an announcement and its comment written offline are sent after reconnecting', async () => {
  const school = await createClass();
  await openApp(school.treasurer, { location: '/board' });
  await expectText('No announcements yet');
  await setOnline(false);

  await press('New announcement');
  await enterText('Title', 'Costumes');
  await enterText('Message', 'Bring one on Friday.');
  await press('Post');
  await press('Pending');
  await press('Comment');
  await enterText('Message', 'Masks too.');
  await press('Save');
  await expectText('Comment: Costumes');
  await setOnline(true);

  await expectText('1 comment');
  await waitFor(() => expect(screen.queryAllByText('Pending').length).toBe(0));
});
