import { timeoutManager } from '@tanstack/react-query';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/App';

import { fakeDevice } from './fakeDevice';

// The query cache's five-minute clean-up timers would keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

/** Launches the whole app on a fake device, after `prepare` has put records on it. */
export async function renderApp(prepare = async (device) => {}, options = {}) {
  const device = await fakeDevice({ now: Date.now(), ...options }).launch();
  await prepare(device);
  render(<App store={device.store} />);
  return device;
}

const PATIENCE = { timeout: 20_000 };

export const see = async (text) => (await screen.findAllByText(text, {}, PATIENCE))[0];
export const press = async (text) =>
  fireEvent.press((await screen.findAllByText(text, {}, PATIENCE)).at(-1));
export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label, {}, PATIENCE), text);
