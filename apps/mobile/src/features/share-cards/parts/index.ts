export { FloatingArt, MosaicArt } from './CardArt';
export { CardBackdrop } from './CardBackdrop';
export { CardCaption, CardText, Disclaimer, Wordmark } from './CardText';
export { EvidenceLabels } from './EvidenceLabels';
export {
  FigureLine,
  FigureText,
  HeadlineFigure,
  LabeledFigure,
  SupportingFigures,
  TitleText,
} from './FittedText';
export { Barcode, DashedRule, Rule } from './PrintMarks';
export { Surface, useInk } from './Surface';
