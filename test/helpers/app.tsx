import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { App } from '@/App';

import { createFakeServices } from '../fakes/createFakeServices';

type FakeServices = ReturnType<typeof createFakeServices>;

// Every test that renders the app runs on a fake clock.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

/** Runs the timers that are due within `durationMs`, and the promises that they resolve. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the app on `services` as they are, like a cold start. */
export async function renderApp(services: FakeServices) {
  render(<App services={services} />);
  await advanceTime();
  return services;
}

/** Returns services set to English, past the disclaimer. `records` maps storage keys to values. */
export function createServicesWithRecords(records: Record<string, object> = {}) {
  const services = createFakeServices();
  const settings = { theme: 'light', language: 'en', disclaimerAck: true, ...records.settings };
  for (const [key, value] of Object.entries({ ...records, settings })) {
    services.storage.files.set(key, JSON.stringify(value));
  }
  return services;
}

export function launchApp(records?: Record<string, object>) {
  return renderApp(createServicesWithRecords(records));
}

export async function relaunchApp(services: FakeServices) {
  screen.unmount();
  await renderApp(services);
}

export function readRecord(services: FakeServices, key: string) {
  return JSON.parse(services.storage.files.get(key) ?? 'null');
}

/** Returns the first control on the focused screen named `label`, or else one that starts so. */
export function getControl(label: string) {
  const startsWithLabel = new RegExp(`^${label.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);
  const controls = screen.getAllByLabelText(startsWithLabel);
  return controls.find(({ props }) => props.accessibilityLabel === label) ?? controls[0];
}

/** Taps the controls with these labels, in order. */
export async function tap(...labels: string[]) {
  for (const label of labels) {
    fireEvent.press(getControl(label));
    await advanceTime();
  }
}

/** Taps the first control named `label`, and again 120 ms later. */
export async function doubleTap(label: string) {
  await tap(label);
  await advanceTime(120);
  await tap(label);
}

export async function typeSearch(text: string) {
  fireEvent.changeText(screen.getByRole('searchbox'), text);
  await advanceTime();
}

/** Swipes the row of a favourite or a mistake to the left by `distance`. */
export async function swipeRow(id: string, distance = 150) {
  act(() => fireGestureHandler(getByGestureTestId(`swipe-${id}`), [{ translationX: -distance }]));
  await advanceTime(500);
}
