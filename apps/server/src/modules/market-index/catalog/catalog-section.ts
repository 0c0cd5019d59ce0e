/** `colors` holds color words separated by spaces, the dominant color first. */
export type CatalogColorway = [name: string, colors: string, styleCode?: string];

/**
 * Colorways by brand and model, the best known first. Names and colors are model-written.
 *
 * A style code decides an exact match, so it is listed only after a check against a published
 * source. A name that covers several codes has none: each release is listed beside it, with its
 * year or its reference in the name. A reference that covers several dials names no dial color.
 */
export type CatalogSection = Record<string, Record<string, CatalogColorway[]>>;
