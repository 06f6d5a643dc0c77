export function NewBatchScreen() {
    return null;
}
