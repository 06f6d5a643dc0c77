export function AdminHomeScreen() {
    return null;
}
