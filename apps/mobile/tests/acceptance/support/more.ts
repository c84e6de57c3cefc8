import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { addMember, callApi, createClass } from './server';

export async function arrangeFamily() {
  const school = await createClass();
  const parent = await addMember(school, { children: [school.children[0]] });
  return { school, parent };
}

/** Set the switch with this label, or the last of several. */
export async function setSwitch(label, isOn) {
  const control = (await screen.findAllByLabelText(label)).at(-1);
  await act(async () => fireEvent(control, 'valueChange', isOn));
}

export async function getLatestNotification(user) {
  return (await callApi(user, 'GET', '/notifications')).results[0];
}

/** Wait until the API answers `path` with a body that contains `expected`. */
export function expectResponse(user, path, expected) {
  return waitFor(async () => expect(await callApi(user, 'GET', path)).toMatchObject(expected), {
    interval: 200,
  });
}
