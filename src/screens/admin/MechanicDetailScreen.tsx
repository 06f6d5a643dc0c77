export function MechanicDetailScreen() {
    return null;
}
