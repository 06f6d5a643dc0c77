import { BottomSheet } from './BottomSheet';
import { RadioRow } from './RadioRow';
import { RowGroup } from './RowGroup';
import type { SelectionProps } from './selection';

interface OptionSheetProps<Value> extends SelectionProps<Value> {
    title: string;
    message?: string;
    onClose: () => void;
}

/** A sheet of radio options that closes on selection. */
export function OptionSheet<Value extends string>({
    options,
    selectedValue,
    onSelect,
    ...sheetProps
}: OptionSheetProps<Value>) {
    function selectAndClose(value: Value) {
        onSelect(value);
        sheetProps.onClose();
    }

    return (
        <BottomSheet {...sheetProps}>
            <RowGroup>
                {options.map(({ value, label }) => (
                    <RadioRow
                        key={value}
                        label={label}
                        isSelected={value === selectedValue}
                        onSelect={() => selectAndClose(value)}
                    />
                ))}
            </RowGroup>
        </BottomSheet>
    );
}
