import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../components';
import { arrangeFigures, type CardContent, type CardFigure } from '../card-content';
import { CardCaption, CardText, type CardTextProps } from './CardText';

// Sizes follow from the character count. Automatic shrinking differs by platform and settles
// after layout, so a capture could catch it halfway.

/** The average width of a character, in units of the font size. */
const FIGURE_CHARACTER_WIDTH = 0.62;
const TITLE_CHARACTER_WIDTH = 0.58;
const MAX_TITLE_LINE_COUNT = 4;
const MIN_TITLE_SIZE = 12;

interface FittedProps extends Pick<CardTextProps, 'font' | 'align' | 'style'> {
  /** The largest font size. */
  size: number;
  /** The width that the text must fit in. */
  width: number;
}

export function FigureText({
  figure,
  size,
  width,
  font = 'display',
  ...textProps
}: FittedProps & { figure: CardFigure }): ReactElement {
  const fittedSize = Math.min(size, width / (figure.value.length * FIGURE_CHARACTER_WIDTH));
  return (
    <CardText
      size={Math.floor(fittedSize)}
      font={font}
      tone={figure.trend}
      lineCount={0}
      {...textProps}
    >
      {figure.value}
    </CardText>
  );
}

/** Shrinks to fit two lines, and past the smallest size takes more lines. */
export function TitleText({
  title,
  size,
  width,
  font = 'display',
  ...textProps
}: FittedProps & { title: string }): ReactElement {
  const twoLineSize = (2 * width) / (title.length * TITLE_CHARACTER_WIDTH);
  const fittedSize = Math.max(MIN_TITLE_SIZE, Math.min(size, Math.floor(twoLineSize)));
  return (
    <CardText size={fittedSize} font={font} lineCount={MAX_TITLE_LINE_COUNT} {...textProps}>
      {title}
    </CardText>
  );
}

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
    <Row
      gap="xl"
      align="flex-start"
      justify={fittedProps.align === 'center' ? 'center' : undefined}
    >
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
