import { readJson, writeJson } from './jsonStorage';
import type { PaperWidthMm } from './paper';

const STORAGE_KEY = 'printerPreferences';

export interface PrinterIdentity {
    id: string;
    name: string;
}

export interface PrinterPreferences {
    lastPrinter: PrinterIdentity | null;
    paperWidthMm: PaperWidthMm;
    /** The printers on which the admin has approved a fast test label. */
    fastModePrinterIds: string[];
}

export function readPrinterPreferences(): Promise<PrinterPreferences> {
    return readJson<PrinterPreferences>(STORAGE_KEY, { lastPrinter: null, paperWidthMm: 58, fastModePrinterIds: [] });
}

export function writePrinterPreferences(preferences: PrinterPreferences): Promise<void> {
    return writeJson(STORAGE_KEY, preferences);
}
