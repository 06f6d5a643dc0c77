/** The props shared by controls that select one of several options. */
export interface SelectionProps<Value> {
    options: readonly { value: Value; label: string }[];
    selectedValue: Value | undefined;
    onSelect: (value: Value) => void;
}
