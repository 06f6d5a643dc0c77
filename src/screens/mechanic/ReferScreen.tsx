export function ReferScreen() {
    return null;
}
