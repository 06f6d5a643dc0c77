import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { setTimeout } from 'node:timers/promises';

type TextMatch = string | RegExp;

/** TanStack Query notifies its observers from a zero-delay timer. */
function flushPendingUpdates() {
    return act(() => setTimeout(0));
}

// Of several matches the last is on top: a sheet is rendered after the screen that opened it.

export async function pressControl(role: string, name: TextMatch) {
    const getControl = () => screen.getAllByRole(role, { name, disabled: false }).at(-1);
    await waitFor(getControl);
    await flushPendingUpdates();
    // The query and the press are one synchronous step: a response could otherwise unmount the control between them.
    await waitFor(() => fireEvent.press(getControl()));
}

export function pressButton(name: TextMatch) {
    return pressControl('button', name);
}

/** Replaces the text of the field that has `label`. */
export async function fillField(label: TextMatch, text: string) {
    const fields = await screen.findAllByLabelText(label);
    await userEvent.paste(fields.at(-1), text);
}
