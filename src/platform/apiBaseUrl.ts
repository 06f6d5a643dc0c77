/** Validates the release build's API address and removes its trailing slashes. */
export function parseApiBaseUrl(value: string | undefined): string {
    const baseUrl = value?.trim().replace(/\/+$/, '') ?? '';
    if (!/^https:\/\/[^\s/?#]+[^\s?#]*$/.test(baseUrl)) {
        throw new Error(
            `EXPO_PUBLIC_API_URL must be an https URL such as https://pinion.example.com, received "${value ?? ''}"`
        );
    }
    return baseUrl;
}
