import { useState } from 'react';
import { Button } from 'react-native';

import type { DatePickerProps } from '../../src/platform/datePicker';
import { PreviewDialog } from './PreviewDialog';

export function BrowserDatePicker({ value, minimumDate, maximumDate, onSelect, onDismiss }: DatePickerProps) {
    const [validDate, setValidDate] = useState(value);

    return (
        <PreviewDialog title="Date picker" onClose={onDismiss}>
            <input
                type="date"
                aria-label="Date"
                defaultValue={value}
                min={minimumDate}
                max={maximumDate}
                onChange={({ target }) => setValidDate(target.validity.valid ? target.value : '')}
                style={{ padding: 8, fontSize: 16 }}
            />
            <Button title="Select" disabled={validDate === ''} onPress={() => onSelect(validDate)} />
        </PreviewDialog>
    );
}
