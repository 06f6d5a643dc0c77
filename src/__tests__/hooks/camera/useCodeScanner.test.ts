import { renderHook } from '@testing-library/react-native';

import { LABEL_TIMEOUT_MS, OUT_OF_VIEW_TIMEOUT_MS, useCodeScanner } from '../../../hooks/camera/useCodeScanner';

const FRAME_INTERVAL_MS = 500;

const label = { kind: 'qr', payload: 'MLQ1:AAAAAAAAAAAAAAAA' };
const otherLabel = { kind: 'qr', payload: 'MLQ1:BBBBBBBBBBBBBBBB' };
const foreignCode = { kind: 'qr', payload: 'https://parts.example/brake-pads' };
const barcode = { kind: 'barcode', payload: '8901234567890' };

function renderScanner(options = {}) {
    const reportedCodes = [];
    const { result, unmount, rerender } = renderHook(() =>
        useCodeScanner({ onScan: (code) => reportedCodes.push(code), ...options })
    );

    function keepInView(codes, durationMs) {
        for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += FRAME_INTERVAL_MS) {
            codes.forEach((code) => result.current.handleFrame(code));
            jest.advanceTimersByTime(FRAME_INTERVAL_MS);
        }
    }

    return { ...result.current, result, reportedCodes, keepInView, unmount, rerender };
}

function renderScannerAfterLabel() {
    const scanner = renderScanner();
    scanner.handleFrame(label);
    scanner.resumeScanning();
    return scanner;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('reports nothing further until scanning resumes', () => {
    const scanner = renderScanner();
    scanner.keepInView([label, otherLabel], 10_000);
    expect(scanner.reportedCodes).toEqual([label]);
});

it('keeps the frame callback stable across renders', () => {
    const scanner = renderScanner();
    scanner.rerender({});
    expect(scanner.result.current.handleFrame).toBe(scanner.handleFrame);
});

describe('a code that is not a label', () => {
    it('is dropped when a label follows within the timeout', () => {
        const scanner = renderScanner();
        scanner.handleFrame(foreignCode);
        jest.advanceTimersByTime(LABEL_TIMEOUT_MS - 1);
        scanner.handleFrame(label);
        jest.runAllTimers();
        expect(scanner.reportedCodes).toEqual([label]);
    });

    it('is reported after the timeout, which its further frames do not extend', () => {
        const scanner = renderScanner();
        scanner.keepInView([foreignCode], LABEL_TIMEOUT_MS);
        expect(scanner.reportedCodes).toEqual([foreignCode]);
    });

    it('is the barcode when a foreign QR code is also in view', () => {
        const scanner = renderScanner();
        scanner.keepInView([foreignCode, barcode], LABEL_TIMEOUT_MS);
        expect(scanner.reportedCodes).toEqual([barcode]);
    });

    it('is reported at once when no label is expected', () => {
        const scanner = renderScanner({ waitsForLabel: false });
        scanner.handleFrame(barcode);
        expect(scanner.reportedCodes).toEqual([barcode]);
    });

    it.each(['pauseScanning', 'unmount'])('is dropped by %s', (actionName) => {
        const scanner = renderScanner();
        scanner.handleFrame(foreignCode);
        scanner[actionName]();
        jest.runAllTimers();
        expect(scanner.reportedCodes).toEqual([]);
    });
});

describe('after resuming', () => {
    it('ignores the previous label while it stays in view', () => {
        const scanner = renderScannerAfterLabel();
        scanner.keepInView([label], 60_000);
        expect(scanner.reportedCodes).toEqual([label]);
    });

    it('ignores a foreign code beside the previous label', () => {
        const scanner = renderScannerAfterLabel();
        scanner.keepInView([foreignCode, label, foreignCode], 5000);
        jest.runAllTimers();
        expect(scanner.reportedCodes).toEqual([label]);
    });

    it('reports another label beside the previous one', () => {
        const scanner = renderScannerAfterLabel();
        scanner.keepInView([label, otherLabel], FRAME_INTERVAL_MS);
        expect(scanner.reportedCodes).toEqual([label, otherLabel]);
    });

    it('reports the previous label again once it has left the view', () => {
        const scanner = renderScannerAfterLabel();
        jest.advanceTimersByTime(OUT_OF_VIEW_TIMEOUT_MS);
        scanner.handleFrame(label);
        expect(scanner.reportedCodes).toEqual([label, label]);
    });
});
