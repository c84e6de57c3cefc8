/** Runs the app's native route tree, and acts on it as a user does. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { routingQueue } from 'expo-router/build/global-state/routingQueue';
import { getMockContext } from 'expo-router/testing-library';
import { Modal, Platform } from 'react-native';

import { createServices } from '@/services/create-services';
import { ServicesProvider } from '@/services/provider';

import { createTestAdapters } from './adapters';
import { setConnected } from '../../network';

const routes = getMockContext('./app');
// With a cold cache, transforming every screen takes minutes, which must not count against a test.
routes.keys().forEach((key) => routes(key));

beforeEach(async () => {
  // A real server answers at any time, so updates outside act() are expected here.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  setConnected(true);
  await AsyncStorage.clear();
});

export async function setOnline(isOnline) {
  await act(async () => setConnected(isOnline));
}

/** Go offline and let running requests end, so that no response re-renders the screen later. */
export async function stopFetching({ queryClient }) {
  await setOnline(false);
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  // The query cache notifies its observers in a later task.
  await act(() => new Promise((resolve) => setTimeout(resolve)));
}

export function launchApp({ adapters = createTestAdapters(), location = '/' } = {}) {
  // The router's queue is global, and has no public reset. A real restart would empty it.
  routingQueue.queue = [];
  const services = createServices(adapters);
  render(
    <ServicesProvider services={services}>
      <ExpoRoot context={routes} location={location} />
    </ServicesProvider>,
  );
  return { adapters, services };
}

export async function signIn(adapters, user) {
  adapters.identity.requestGoogleCredential.mockResolvedValue({
    identityToken: user.identityToken,
  });
  await press('Sign in with Google');
}

/** Launch the app, at `location` if given, and sign in as `user`. */
export async function openApp(user, options = {}) {
  const app = launchApp(options);
  await signIn(app.adapters, user);
  return app;
}

function listOpenModals() {
  return screen.UNSAFE_queryAllByType(Modal).filter((modal) => modal.props.visible);
}

/** An open sheet covers everything beneath it. */
function getTopLayer() {
  const modal = listOpenModals().at(-1);
  return modal ? within(modal) : screen;
}

/** Press the control with this name, or the last of several. */
export async function press(name, role = 'button') {
  const control = await waitFor(() =>
    getTopLayer().getAllByRole(role, { name, disabled: false }).at(-1),
  );
  const openModals = listOpenModals();
  await act(async () => fireEvent.press(control));

  // iOS reports that a modal has left the screen; its Jest mock does not.
  if (Platform.OS !== 'ios') return;
  for (const modal of screen.UNSAFE_queryAllByType(Modal)) {
    if (openModals.includes(modal) && !modal.props.visible) {
      await act(async () => modal.props.onDismiss?.());
    }
  }
}

export async function enterText(label, text) {
  const field = await waitFor(() => getTopLayer().getByLabelText(label));
  await act(async () => fireEvent.changeText(field, text));
}

export async function pickDate(label, day, time = '00:00') {
  await press(new RegExp(`^${label}:`));
  await enterText('Date picker', `${day}T${time}`);
}

export async function expectText(text) {
  expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
}
