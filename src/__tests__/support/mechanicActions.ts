import { screen } from '@testing-library/react-native';

import { fillField, pressButton } from './actions';

/** Starts on Scan. */
export async function submitShortCode(text: string) {
    await pressButton('Type the code instead');
    await fillField('Short code', text);
    await pressButton('Get points');
}

/** Starts on Home, and ends on the confirmation sheet. */
export async function reviewClaim(points: string) {
    await pressButton('Redeem');
    await fillField('Points to redeem', points);
    await pressButton(`Redeem ${points} points`);
}

/** Starts on Home. */
export async function submitClaim(points: string) {
    await reviewClaim(points);
    await pressButton('Send claim');
}

export function findHomeBalance(points: string) {
    return screen.findByLabelText(`Wallet balance: ${points} points`);
}
