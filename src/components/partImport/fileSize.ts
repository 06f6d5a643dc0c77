const BYTES_PER_KILOBYTE = 1024;
const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Rounds up, so that a file just over a limit never displays as equal to it. */
export function formatFileSize(byteCount: number): string {
    if (byteCount < BYTES_PER_MEGABYTE) {
        return `${Math.ceil(byteCount / BYTES_PER_KILOBYTE)} KB`;
    }
    return `${Math.ceil((byteCount / BYTES_PER_MEGABYTE) * 10) / 10} MB`;
}
