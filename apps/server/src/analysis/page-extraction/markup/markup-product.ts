export interface MarkupOffer {
  /** As the markup writes it: usually a plain decimal, sometimes formatted text. */
  amount: string;
  currency?: string;
}

/** What one kind of machine-readable markup says about the page's product. */
export interface MarkupProduct {
  name?: string;
  brand?: string;
  imageUrl?: string;
  sku?: string;
  manufacturerCode?: string;
  barcode?: string;
  color?: string;
  size?: string;
  condition?: string;
  category?: string;
  availability?: string;
  /** The preferred offer first. */
  offers: MarkupOffer[];
  isPriceRange?: boolean;
  /** The URL names one variant, and `offers` is that variant's. */
  isVariantSelected?: boolean;
  /** Set only by data that records a completed sale, never by stock status. */
  isSold?: boolean;
  saleDate?: string;
}
