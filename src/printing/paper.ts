export const PAPER_WIDTHS_MM = [58, 80] as const;

export type PaperWidthMm = (typeof PAPER_WIDTHS_MM)[number];

/** The printable width at 8 dots per mm. */
export const PRINT_WIDTH_DOTS: Record<PaperWidthMm, number> = { 58: 384, 80: 576 };
