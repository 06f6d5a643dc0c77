export function PartFormScreen() {
    return null;
}
