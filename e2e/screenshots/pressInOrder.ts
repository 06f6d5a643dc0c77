import type { AppDriver } from './appDriver';
import type { TextSelector } from './textPattern';

/** Returns the `run` function of a scenario that only presses controls. */
export function pressInOrder(...controlNames: TextSelector[]) {
    return async (app: AppDriver) => {
        for (const controlName of controlNames) {
            await app.press(controlName);
        }
    };
}
