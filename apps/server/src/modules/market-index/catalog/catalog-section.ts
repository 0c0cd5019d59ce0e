/** `colors` holds color words separated by spaces, the dominant color first. */
export type CatalogColorway = [name: string, colors: string, styleCode?: string];

/**
 * Colorways by brand and model. Names and colors are model-written. A style code decides an exact
 * match, so it is listed only after a check against a published source.
 */
export type CatalogSection = Record<string, Record<string, CatalogColorway[]>>;
