import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { pickDeviceFile } from '../../platform/filePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));

it('resolves to null when the user cancels', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await pickDeviceFile()).toBeNull();
});

it('returns the original name and the size without reading the file', async () => {
    const cachedFile = { size: 80_000_000, bytes: jest.fn() };
    File.mockReturnValue(cachedFile);
    getDocumentAsync.mockResolvedValue({
        canceled: false,
        assets: [{ name: 'parts.csv', uri: 'file:///cache/3f2a.csv' }]
    });

    expect(await pickDeviceFile()).toMatchObject({ name: 'parts.csv', byteCount: 80_000_000 });
    expect(File).toHaveBeenCalledWith('file:///cache/3f2a.csv');
    expect(cachedFile.bytes).not.toHaveBeenCalled();
});
