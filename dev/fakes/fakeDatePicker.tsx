import { useEffect } from 'react';

import type { DatePickerProps } from '../../src/platform/datePicker';

export function createFakeDatePicker() {
    let openPickerProps: DatePickerProps | null = null;

    function setOpenPickerProps(props: DatePickerProps | null) {
        openPickerProps = props;
    }

    function DatePicker(props: DatePickerProps) {
        useEffect(() => {
            setOpenPickerProps(props);
            return () => setOpenPickerProps(null);
        }, [props]);
        return null;
    }

    function getProps(): DatePickerProps {
        if (!openPickerProps) {
            throw new Error('no date picker is open');
        }
        return openPickerProps;
    }

    return { DatePicker, getProps };
}
