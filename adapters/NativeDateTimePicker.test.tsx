import PlatformPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { AppStoresContext } from '@/components/hooks/use-app-stores';
import { createAppStores } from '@/store/app-stores';
import { createPhone } from '@/test/test-phone';

import { NativeDateTimePicker } from './NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}));

const INITIAL_VALUE = new Date('2027-01-14T00:00');
const CHOSEN_VALUE = new Date('2027-03-02T00:00');

async function renderPicker() {
  const stores = createAppStores(createPhone().services);
  const props = {
    mode: 'date',
    title: 'Due date',
    initialValue: INITIAL_VALUE,
    minimumDate: INITIAL_VALUE,
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
  };
  render(<NativeDateTimePicker {...props} />, {
    wrapper: ({ children }) => (
      <AppStoresContext value={stores}>
        <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
          {children}
        </SafeAreaInsetsContext>
      </AppStoresContext>
    ),
  });
  await act(() => jest.advanceTimersByTimeAsync(0));
  return props;
}

beforeEach(() => jest.clearAllMocks());

if (Platform.OS === 'android') {
  const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

  it('opens the dialog with the range and the locale settings', async () => {
    await renderPicker();

    expect(getDialogOptions()).toMatchObject({
      mode: 'date',
      value: INITIAL_VALUE,
      minimumDate: INITIAL_VALUE,
      is24Hour: true,
      firstDayOfWeek: 1,
    });
  });

  it('does not reopen the dialog on a render', async () => {
    const props = await renderPicker();

    screen.rerender(<NativeDateTimePicker {...props} initialValue={new Date(INITIAL_VALUE)} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('confirms through the latest onConfirm', async () => {
    const props = await renderPicker();
    const onConfirm = jest.fn();
    screen.rerender(<NativeDateTimePicker {...props} onConfirm={onConfirm} />);

    getDialogOptions().onValueChange({}, CHOSEN_VALUE);

    expect(onConfirm).toHaveBeenCalledWith(CHOSEN_VALUE);
  });

  it.each(['onDismiss', 'onError'])('cancels after %s', async (callbackName) => {
    const { onCancel } = await renderPicker();

    getDialogOptions()[callbackName]();

    expect(onCancel).toHaveBeenCalledTimes(1);
  });

  it('closes the dialog when it unmounts', async () => {
    await renderPicker();

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
} else {
  const getPickerProps = () => PlatformPicker.mock.lastCall[0];

  it('shows an inline calendar with the range', async () => {
    await renderPicker();

    expect(getPickerProps()).toMatchObject({
      display: 'inline',
      value: INITIAL_VALUE,
      minimumDate: INITIAL_VALUE,
    });
  });

  it('confirms the selection on Done', async () => {
    const { onConfirm } = await renderPicker();
    act(() => getPickerProps().onValueChange({}, CHOSEN_VALUE));

    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onConfirm.mock.calls).toEqual([[CHOSEN_VALUE]]);
  });

  it('discards the selection on Close', async () => {
    const { onCancel, onConfirm } = await renderPicker();
    act(() => getPickerProps().onValueChange({}, CHOSEN_VALUE));

    fireEvent.press(screen.getByRole('button', { name: 'Close' }));

    expect(onCancel).toHaveBeenCalledTimes(1);
    expect(onConfirm).not.toHaveBeenCalled();
  });
}
