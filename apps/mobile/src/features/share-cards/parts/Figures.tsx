import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../components';
import { arrangeFigures, type CardContent, type CardFigure } from '../card-content';
import { CardCaption, CardText } from './CardText';
import { FigureText, type FittedProps } from './FittedText';

export function LabeledFigure(props: FittedProps & { figure: CardFigure }): ReactElement {
  return (
    <View>
      <CardCaption align={props.align}>{props.figure.label}</CardCaption>
      <FigureText {...props} />
    </View>
  );
}

export function HeadlineFigure({
  content,
  ...fittedProps
}: FittedProps & { content: CardContent }): ReactElement {
  return <LabeledFigure figure={arrangeFigures(content).headline} {...fittedProps} />;
}

/** The two figures that are not the headline, side by side within `width`. */
export function SupportingFigures({
  content,
  width,
  ...fittedProps
}: FittedProps & { content: CardContent }): ReactElement {
  return (
    <Row gap="xl" align="flex-start">
      {arrangeFigures(content).supporting.map((figure) => (
        <LabeledFigure key={figure.label} figure={figure} width={width / 2 - 12} {...fittedProps} />
      ))}
    </Row>
  );
}

interface FigureLineProps extends FittedProps {
  figure: CardFigure;
  labelSize?: number;
}

/** A label at the left and its value at the right. */
export function FigureLine({
  figure,
  labelSize = 11,
  ...fittedProps
}: FigureLineProps): ReactElement {
  return (
    <Row justify="space-between" gap="sm">
      <CardText
        size={labelSize}
        font={fittedProps.font === 'mono' ? 'mono' : 'medium'}
        tone="soft"
        style={styles.label}
      >
        {figure.label}
      </CardText>
      <FigureText figure={figure} {...fittedProps} />
    </Row>
  );
}

const styles = StyleSheet.create({ label: { flexShrink: 0 } });
