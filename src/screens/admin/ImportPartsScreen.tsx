export function ImportPartsScreen() {
    return null;
}
