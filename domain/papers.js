export const PAPER_KINDS = ['lr', 'pod', 'freight_bill', 'invoice', 'eway_bill', 'photo', 'other'];
export const PAPER_TYPES = ['image/jpeg', 'image/png', 'image/webp', 'application/pdf'];

export const showsPriceByDefault = (kind) => ['freight_bill', 'lr', 'other'].includes(kind);

export const paperKindsOf = (papers) => [
  ...new Set(papers.filter((paper) => !paper.removed).map(({ kind }) => kind)),
];

export const isPhoto = ({ contentType }) => contentType.startsWith('image/');
