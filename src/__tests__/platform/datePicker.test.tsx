import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import '../../i18n/i18n';
import { DependenciesContext } from '../../contexts/DependenciesContext';
import { ThemeProvider } from '../../contexts/ThemeContext';
import { ToastProvider } from '../../contexts/ToastContext';
import { DeviceDatePicker } from '../../platform/datePicker';
import { pressButton } from '../support/actions';

jest.mock('@react-native-community/datetimepicker', () => ({
    __esModule: true,
    default: 'DateTimePicker',
    DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() }
}));

describe('on Android', () => {
    beforeEach(() => {
        jest.clearAllMocks();
        jest.replaceProperty(Platform, 'OS', 'android');
    });

    it('opens on the given day in the time zone of the phone', () => {
        render(<DeviceDatePicker value="2027-01-08" />);

        const [{ value }] = DateTimePickerAndroid.open.mock.lastCall;
        expect(value.toDateString()).toBe('Fri Jan 08 2027');
    });

    it.each([0, 23])('reports the local calendar date of a selection at hour %d', (hour) => {
        const onSelect = jest.fn();
        render(<DeviceDatePicker value="2027-01-08" onSelect={onSelect} />);

        const [{ onValueChange }] = DateTimePickerAndroid.open.mock.lastCall;
        onValueChange({}, new Date(2027, 1, 3, hour));

        expect(onSelect).toHaveBeenCalledWith('2027-02-03');
    });

    it('does not reopen the dialog when a callback changes', () => {
        render(<DeviceDatePicker value="2027-01-08" onSelect={jest.fn()} />);

        screen.rerender(<DeviceDatePicker value="2027-01-08" onSelect={jest.fn()} />);

        expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    });

    it('closes the dialog on unmount', () => {
        render(<DeviceDatePicker value="2027-01-08" />).unmount();

        expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
    });
});

it('reports only the date that is confirmed with Done on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    const onSelect = jest.fn();
    render(
        <DependenciesContext value={{ setNativeColorScheme: jest.fn() }}>
            <ThemeProvider>
                <ToastProvider>
                    <DeviceDatePicker value="2027-01-08" onSelect={onSelect} />
                </ToastProvider>
            </ThemeProvider>
        </DependenciesContext>
    );
    await screen.findByText('Pick a date');

    fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, new Date(2026, 11, 8));
    fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, new Date(2026, 11, 24));
    await pressButton('Done');

    expect(onSelect.mock.calls).toEqual([['2026-12-24']]);
});
