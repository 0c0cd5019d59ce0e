export { FloatingArt, MosaicArt } from './CardArt';
export { CardBackdrop } from './CardBackdrop';
export { CardCaption, CardText, Disclaimer, Wordmark } from './CardText';
export { EvidenceLabels } from './EvidenceLabels';
export { FigureLine, HeadlineFigure, LabeledFigure, SupportingFigures } from './Figures';
export { FigureText, TitleText } from './FittedText';
export { Barcode, DashedRule, Rule } from './PrintMarks';
export { Surface, useInk } from './Surface';
