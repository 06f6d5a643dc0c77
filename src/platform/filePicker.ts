import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export interface PickedFile {
    name: string;
    byteCount: number;
    readBytes: () => Promise<Uint8Array<ArrayBuffer>>;
}

export async function pickDeviceFile(): Promise<PickedFile | null> {
    // No media type filter: Android providers report a CSV file under several types, application/octet-stream included.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) {
        return null;
    }

    const file = new File(asset.uri);
    return { name: asset.name, byteCount: file.size, readBytes: () => file.bytes() };
}
