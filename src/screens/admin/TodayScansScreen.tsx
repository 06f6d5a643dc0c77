export function TodayScansScreen() {
    return null;
}
