import type { Confidence, Estimate } from '@worthrobe/contract';
import {
  CONFIDENCE_LABELS,
  hasUnconfirmedPrice,
  UNCONFIRMED_PRICE_LABEL,
} from '@worthrobe/valuation';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Badge, Row, type IconComponent } from '../../components';
import type { Tone } from '../../theme';

const BAR_HEIGHTS = [5, 8, 11];

function createBarsIcon(filledBarCount: number): IconComponent {
  return function BarsIcon({ size, color }) {
    return (
      <Svg width={size} height={size} viewBox="0 0 12 12">
        {BAR_HEIGHTS.map((height, index) => (
          <Rect
            key={height}
            x={index * 4.4}
            y={11.5 - height}
            width={3.2}
            height={height}
            rx={1}
            fill={color}
            opacity={index < filledBarCount ? 1 : 0.3}
          />
        ))}
      </Svg>
    );
  };
}

export const CONFIDENCE_ICONS: Record<Confidence, IconComponent> = {
  good: createBarsIcon(3),
  limited: createBarsIcon(1),
  none: createBarsIcon(0),
};

const CONFIDENCE_TONES: Record<Confidence, Tone> = {
  good: 'accent',
  limited: 'warning',
  none: 'neutral',
};

export function ConfidenceBadge({ confidence }: { confidence: Confidence }): ReactElement {
  return (
    <Badge
      label={CONFIDENCE_LABELS[confidence]}
      tone={CONFIDENCE_TONES[confidence]}
      icon={CONFIDENCE_ICONS[confidence]}
    />
  );
}

export function UnconfirmedBadge(): ReactElement {
  return <Badge label={UNCONFIRMED_PRICE_LABEL} tone="warning" isDashed />;
}

interface EvidenceBadgesProps {
  estimate: Pick<Estimate, 'confidence' | 'basis'> | null;
  style?: StyleProp<ViewStyle>;
}

/** The labels that accompany an estimate wherever its value appears. */
export function EvidenceBadges({ estimate, style }: EvidenceBadgesProps): ReactElement {
  return (
    <Row gap="xs" wrap style={style}>
      <ConfidenceBadge confidence={estimate?.confidence ?? 'none'} />
      {hasUnconfirmedPrice(estimate) ? <UnconfirmedBadge /> : null}
    </Row>
  );
}
