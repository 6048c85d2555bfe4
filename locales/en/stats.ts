export const stats = {
  rangeLabel: 'Range',
  range: { week: 'Week', month: 'Month', year: 'Year' },
  span: { week: 'Last 7 days', month: 'Last 30 days', year: 'Last 12 months' },
  totalCups: 'Cups',
  totalSpent: 'Spent',
  cups_one: '{{amount}} cup',
  cups_other: '{{amount}} cups',
  daily: {
    cups: 'Cups per day',
    caffeine: 'Caffeine per day, mg',
    spending: 'Spending per day, {{currency}}',
  },
  average: {
    cups: 'Cups, daily average',
    caffeine: 'Caffeine, daily average, mg',
    spending: 'Spending, daily average, {{currency}}',
  },
  byHour: 'Cups by hour of day',
  topTypes: 'Top types',
  limitLine: 'The dashed line is your {{limit}} mg limit.',
  mixedCurrencies:
    'This range has more than one currency. The chart shows {{currency}} only; nothing is converted.',
  summary: '{{title}}. Highest: {{name}}, {{value}}.',
  emptyChart: 'Nothing to chart in this range.',
  empty: 'No cups in this range',
  emptyHint: 'Drinks that you log in it are charted here.',
} as const;
