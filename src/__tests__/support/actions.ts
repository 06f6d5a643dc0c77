import { screen, userEvent } from '@testing-library/react-native';

type TextMatch = string | RegExp;

// Of several matches the last is on top: a sheet is rendered after the screen that opened it.

export async function pressControl(role: string, name: TextMatch) {
    const controls = await screen.findAllByRole(role, { name, disabled: false });
    await userEvent.press(controls.at(-1));
}

export function pressButton(name: TextMatch) {
    return pressControl('button', name);
}

/** Replaces the text of the field that has `label`. */
export async function fillField(label: TextMatch, text: string) {
    const fields = await screen.findAllByLabelText(label);
    await userEvent.paste(fields.at(-1), text);
}
