export const calendar = {
  previous: 'Previous month',
  next: 'Next month',
  share: 'Share month',
  goToToday: 'Go to today',
  empty: 'No cups on this day',
  emptyHint: 'Drinks added here get the current clock time.',
  future: 'This day is still to come',
  futureHint: 'Choose today or an earlier day to add a drink.',
} as const;
