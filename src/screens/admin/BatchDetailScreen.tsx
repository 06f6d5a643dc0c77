export function BatchDetailScreen() {
    return null;
}
