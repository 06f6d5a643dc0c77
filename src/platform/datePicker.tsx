import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ComponentType } from 'react';
import { Platform } from 'react-native';

/** Dates are calendar dates in the form YYYY-MM-DD. */
export interface DatePickerProps {
    value: string;
    minimumDate?: string;
    maximumDate?: string;
    onSelect: (date: string) => void;
    onDismiss: () => void;
}

/** Open while mounted. */
export type DatePicker = ComponentType<DatePickerProps>;

// The native pickers work with instants in the phone's time zone. A date-time without an offset parses in that zone.
function parseCalendarDate(date: string): Date {
    return new Date(`${date}T12:00:00`);
}

function formatCalendarDate(date: Date): string {
    return [date.getFullYear(), date.getMonth() + 1, date.getDate()]
        .map((part) => String(part).padStart(2, '0'))
        .join('-');
}

function getNativeDateProps({ value, minimumDate, maximumDate }: DatePickerProps) {
    return {
        value: parseCalendarDate(value),
        minimumDate: minimumDate ? parseCalendarDate(minimumDate) : undefined,
        maximumDate: maximumDate ? parseCalendarDate(maximumDate) : undefined
    };
}

// The library's component reopens the dialog, and resets its selection, whenever a callback's identity changes.
function AndroidDatePicker(props: DatePickerProps) {
    const openDialog = useEffectEvent(() =>
        DateTimePickerAndroid.open({
            ...getNativeDateProps(props),
            mode: 'date',
            onValueChange: (_event, date) => props.onSelect(formatCalendarDate(date)),
            onDismiss: props.onDismiss
        })
    );

    useEffect(() => {
        openDialog();
        return () => void DateTimePickerAndroid.dismiss('date');
    }, []);

    return null;
}

function IosDatePicker(props: DatePickerProps) {
    return (
        <DateTimePicker
            {...getNativeDateProps(props)}
            mode="date"
            display="inline"
            onValueChange={(_event, date) => props.onSelect(formatCalendarDate(date))}
        />
    );
}

export function DeviceDatePicker(props: DatePickerProps) {
    return Platform.OS === 'android' ? <AndroidDatePicker {...props} /> : <IosDatePicker {...props} />;
}
