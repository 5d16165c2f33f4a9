import { act, cleanupAsync, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AppState, TextInput, type AppStateStatus } from 'react-native';

import type { DateTimeInputProps } from '@/components/fields/dateTimeInput';
import { DependencyProvider } from '@/features/startup';

import { createTestDevice, type TestDevice, type TestDeviceOptions } from './testDevice';

type Name = string | RegExp;

// A write invalidates a query, whose result mounts components with queries of their own.
const UPDATE_ROUND_COUNT = 4;

const appStateListeners = new Set<(status: AppStateStatus) => void>();

function TestDateTimeInput({ label, value, onChange, ...constraints }: DateTimeInputProps) {
  return <TextInput aria-label={label} value={value} onChangeText={onChange} {...constraints} />;
}

/** Advances the fake timers by `durationMs`, then runs the database calls and renders that follow. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  for (let round = 0; round < UPDATE_ROUND_COUNT; round += 1) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}

async function unmountApp() {
  await cleanupAsync();
  jest.clearAllTimers();
}

/** Renders the real routes at `path`. It first unmounts the app if it is mounted. */
export async function launchApp({ services }: TestDevice, path = '/') {
  await unmountApp();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  renderRouter('./src/app', {
    initialUrl: path,
    wrapper: ({ children }) => (
      <DependencyProvider services={services} dateTimeInput={TestDateTimeInput}>
        {children}
      </DependencyProvider>
    ),
  });
  await advanceTime();
}

export async function launchOnNewDevice(path: string, options?: TestDeviceOptions) {
  const device = await createTestDevice(options);
  await launchApp(device, path);
  return device;
}

export async function setAppState(status: AppStateStatus) {
  act(() => appStateListeners.forEach((listener) => listener(status)));
  await advanceTime();
}

export function getButton(name: Name) {
  return screen.getByRole('button', { name });
}

export async function pressControl(role: string, name: Name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export function pressButton(name: Name) {
  return pressControl('button', name);
}

export function selectTab(name: Name) {
  return pressControl('tab', name);
}

/** Replaces the text of an input, or the value of a date or time input. No debounce elapses. */
export async function enterText(label: Name, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}
