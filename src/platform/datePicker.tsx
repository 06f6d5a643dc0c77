import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { BottomSheet } from '../components/BottomSheet';
import { Button } from '../components/Button';
import { useTheme } from '../contexts/ThemeContext';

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

// On iOS the picker is a plain view, and it also reports a change while the user scrolls through months.
function IosDatePicker(props: DatePickerProps) {
    const { t, i18n } = useTranslation();
    const { colors, isDark } = useTheme();
    const [selectedDate, setSelectedDate] = useState(props.value);

    return (
        <BottomSheet
            title={t('common.pickDate')}
            onClose={props.onDismiss}
            footer={<Button label={t('common.done')} onPress={() => props.onSelect(selectedDate)} />}
        >
            <DateTimePicker
                {...getNativeDateProps({ ...props, value: selectedDate })}
                mode="date"
                display="inline"
                locale={i18n.language}
                accentColor={colors.primary}
                themeVariant={isDark ? 'dark' : 'light'}
                onValueChange={(_event, date) => setSelectedDate(formatCalendarDate(date))}
                style={styles.calendar}
            />
        </BottomSheet>
    );
}

export function DeviceDatePicker(props: DatePickerProps) {
    return Platform.OS === 'android' ? <AndroidDatePicker {...props} /> : <IosDatePicker {...props} />;
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
