import { screen } from '@testing-library/react-native';

import { createPrintReplies } from '../../../../../dev/printer/printReplies';
import '../../../../platform/deviceDependencies';
import { renderApp } from '../../../support/renderApp';
import { openPrintScreen } from './printActions';

// A global records the evaluation, because a static import would run this factory before any variable of this file exists.
jest.mock('fontkit/core', () => {
    globalThis.isFontkitEvaluated = true;
    return jest.requireActual('fontkit/core');
});

it('evaluates the label renderer and fontkit only when the Print screen opens', async () => {
    await renderApp({ role: 'admin', replies: createPrintReplies() });
    await screen.findByRole('tab', { name: /Batches/ });
    expect(globalThis.isFontkitEvaluated).toBeUndefined();

    await openPrintScreen();
    await screen.findByLabelText(/Preview of label 1,/);

    expect(globalThis.isFontkitEvaluated).toBe(true);
});
