import type { CardStyle } from '@worthrobe/contract';
import type { ComponentType } from 'react';
import type { CardContent } from './card-content';
import { BoxLabelCard } from './styles/BoxLabelCard';
import { GalleryCard } from './styles/GalleryCard';
import { MagazineCard } from './styles/MagazineCard';
import { ReceiptCard } from './styles/ReceiptCard';
import { SpotlightCard } from './styles/SpotlightCard';
import { SwingTagCard } from './styles/SwingTagCard';
import { TickerCard } from './styles/TickerCard';
import { TradingCard } from './styles/TradingCard';

export const CARD_STYLES: Record<
  CardStyle,
  { label: string; Layout: ComponentType<{ content: CardContent }> }
> = {
  spotlight: { label: 'Spotlight', Layout: SpotlightCard },
  receipt: { label: 'Receipt', Layout: ReceiptCard },
  ticker: { label: 'Ticker', Layout: TickerCard },
  swing_tag: { label: 'Swing tag', Layout: SwingTagCard },
  gallery: { label: 'Gallery', Layout: GalleryCard },
  box_label: { label: 'Box label', Layout: BoxLabelCard },
  trading_card: { label: 'Trading card', Layout: TradingCard },
  magazine: { label: 'Magazine', Layout: MagazineCard },
};
