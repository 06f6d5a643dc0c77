export function AddMechanicScreen() {
    return null;
}
