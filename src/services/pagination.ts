export interface Page<Item> {
    items: Item[];
    nextCursor: string | null;
}

export interface PageRequest {
    cursor?: string;
    searchQuery?: string;
}
