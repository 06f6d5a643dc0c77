import { NotoSansDevanagari_600SemiBold } from '@expo-google-fonts/noto-sans-devanagari/600SemiBold';
import { Asset } from 'expo-asset';

/** Downloads the label font from Metro: a browser has no expo-file-system. */
export async function loadPreviewLabelFont(): Promise<Uint8Array> {
    const response = await fetch(Asset.fromModule(NotoSansDevanagari_600SemiBold).uri);
    return new Uint8Array(await response.arrayBuffer());
}
