import type { ReactElement } from 'react';
import type { CardFigure } from '../card-content';
import { CardText, type CardTextProps } from './CardText';

// Sizes follow from the character count. Automatic shrinking differs by platform and settles
// after layout, so a capture could catch it halfway.

/** The average width of a character, in units of the font size. */
const FIGURE_CHARACTER_WIDTH = 0.62;
const TITLE_CHARACTER_WIDTH = 0.58;
const MAX_TITLE_LINE_COUNT = 4;
const MIN_TITLE_SIZE = 12;

export interface FittedProps extends Pick<CardTextProps, 'font' | 'align' | 'style'> {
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
