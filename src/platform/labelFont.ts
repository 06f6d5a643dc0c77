import { NotoSansDevanagari_600SemiBold } from '@expo-google-fonts/noto-sans-devanagari/600SemiBold';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** Reads the bundled TrueType font that labels are set in. It covers Latin and Devanagari. */
export async function loadLabelFont(): Promise<Uint8Array> {
    const asset = await Asset.fromModule(NotoSansDevanagari_600SemiBold).downloadAsync();
    if (asset.localUri === null) {
        throw new Error(`load label font: asset ${asset.name} has no localUri after downloadAsync`);
    }
    return new File(asset.localUri).bytes();
}
