import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createAppRuntime } from '@/state/appRuntime';
import { RuntimeContext } from '@/state/runtimeContext';
import { createTestDevice } from '@tests/support/testDevice';

import { NativeDateTimeInput } from './NativeDateTimeInput';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Renders the input and returns the props that reach the system picker. */
async function openPicker(platform, props) {
  jest.replaceProperty(Platform, 'OS', platform);
  const runtime = await createAppRuntime((await createTestDevice()).services);
  render(
    <RuntimeContext value={runtime}>
      <NativeDateTimeInput label="When" onChange={jest.fn()} {...props} />
    </RuntimeContext>,
  );
  if (platform === 'ios') return jest.mocked(DateTimePicker).mock.lastCall[0];

  fireEvent.press(screen.getByRole('button', { name: /^When/ }));
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];
}

describe.each(['ios', 'android'])('NativeDateTimeInput on %s', (platform) => {
  it('passes the date and the time zone as UTC', async () => {
    const picker = await openPicker(platform, { mode: 'date', value: '2027-11-07' });

    expect(picker).toMatchObject({ value: new Date('2027-11-07T12:00:00Z'), timeZoneName: 'UTC' });
  });

  it('includes the whole day of maximumDate', async () => {
    const picker = await openPicker(platform, {
      mode: 'date',
      value: '2027-01-09',
      maximumDate: '2027-01-09',
    });

    expect(picker.maximumDate).toEqual(new Date('2027-01-09T23:59:00Z'));
  });

  it.each([
    [{ maximumDate: '2027-01-09' }, '2027-01-10T12:00:00Z'],
    [{ minimumDate: '2027-01-09' }, '2027-01-08T12:00:00Z'],
  ])('clamps a picked date to %j', async (limit, pickedInstant) => {
    const onChange = jest.fn();
    const picker = await openPicker(platform, {
      mode: 'date',
      value: '2027-01-09',
      onChange,
      ...limit,
    });

    picker.onValueChange({}, new Date(pickedInstant));

    expect(onChange).toHaveBeenCalledWith('2027-01-09');
  });

  it.each([
    ['date', '2027-01-09', '2027-11-07'],
    ['time', '08:00', '23:45'],
  ])('reports the picked %s', async (mode, value, expected) => {
    const onChange = jest.fn();
    const picker = await openPicker(platform, { mode, value, onChange });

    picker.onValueChange({}, new Date('2027-11-07T23:45:00Z'));

    expect(onChange).toHaveBeenCalledWith(expected);
  });
});
