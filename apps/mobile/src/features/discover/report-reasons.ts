export const REPORT_REASONS = [
  'Counterfeit pieces',
  'Stolen photos',
  'Offensive content',
  'Spam or advertising',
  'Personal information',
];
