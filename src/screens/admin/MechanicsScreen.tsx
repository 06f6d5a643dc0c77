export function MechanicsScreen() {
    return null;
}
