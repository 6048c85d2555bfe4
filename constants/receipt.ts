export interface ReceiptLook {
  paper: string;
  ink: string;
  /** Of the heading and the total. */
  accent: string;
  /** Repeated to make a rule. */
  rule: string;
  align: 'center' | 'left';
  textTransform: 'uppercase' | 'none';
}

/** Paper is paper in dark mode too. */
export const RECEIPT_LOOKS = {
  classic: {
    paper: '#FBF6E9',
    ink: '#2B2620',
    accent: '#2B2620',
    rule: '- ',
    align: 'center',
    textTransform: 'uppercase',
  },
  diner: {
    paper: '#E4F2E6',
    ink: '#17382B',
    accent: '#B3261E',
    rule: '* ',
    align: 'center',
    textTransform: 'uppercase',
  },
  typewriter: {
    paper: '#EFE3C8',
    ink: '#3A2A18',
    accent: '#3A2A18',
    rule: '=',
    align: 'left',
    textTransform: 'none',
  },
} as const satisfies Record<string, ReceiptLook>;

/** In points. At the 2 pixels a point of the coarsest iPhone, a shared receipt is 608 pixels wide. */
export const RECEIPT_SIZES = {
  width: 304,
  padding: 20,
  gap: 8,
  text: 14,
  line: 19,
  heading: 20,
  headingLine: 25,
} as const;

/** More than a line takes, so that a rule or the dots before the total always fill theirs. */
export const LINE_FILL = 40;
