export const transfer = {
  export: 'Export CSV',
  import: 'Import CSV',
  hint: 'An export holds every drink, without photos. An import only adds.',
  exporting: 'Writing the file',
  reading: 'Reading the file',
  writing: 'Saving the drinks',
  toAdd_one: '{{amount}} drink will be added.',
  toAdd_other: '{{amount}} drinks will be added.',
  alreadyHere_one: '{{amount}} is already here.',
  alreadyHere_other: '{{amount}} are already here.',
  atNoon_one: '{{amount}} has no time of day, and will be put at noon.',
  atNoon_other: '{{amount}} have no time of day, and will be put at noon.',
  refused_one: '{{amount}} row is refused.',
  refused_other: '{{amount}} rows are refused.',
  rows_one: 'Row {{rows}}',
  rows_other: 'Rows {{rows}}',
  andMore: '{{rows}} and {{more}} more',
  refusedCell: '{{where}}, {{column}} “{{text}}”: {{reason}}',
  reason: {
    extraCells: 'More cells than the header has. Put text or a number that holds the separator in quotes.',
    noCaffeine: 'No caffeine.',
    unreadableDate: 'Write a date and time such as 2026-06-03 14:22.',
    coordinate: 'Write degrees such as 52.37.',
    repeatedId: 'An earlier row has the same id. Empty the id to add this one too.',
  },
  confirm: 'Import',
  added_one: '{{amount}} drink added.',
  added_other: '{{amount}} drinks added.',
} as const;

export const csvFault = {
  csvEmpty: 'The file has no drinks in it.',
  csvNotUtf8: 'The file is not UTF-8 text. In your spreadsheet, save it as “CSV UTF-8”.',
  csvNoHeader:
    'No header row names a time and a caffeine column. Call them “consumed_at” (or “date” and “time”) and “caffeine_mg”, and save the file as “CSV UTF-8”.',
  csvRepeatedHeader: 'Two columns are called “{{text}}”. Remove or rename one.',
  csvOpenQuote:
    'Row {{row}} has a quotation mark that is not closed. Close it, or write it twice inside quoted text.',
  csvAmbiguousDates:
    'Day and month cannot be told apart in “{{text}}” (row {{row}}). Write the dates year first, as in 2026-06-03.',
  csvMixedDates:
    'Row {{row}} has the day first and row {{otherRow}} the month. Write the dates year first, as in 2026-06-03.',
  csvTooManyRows: 'The file has more than 200,000 rows. Split it and import each part.',
  csvTooLarge: 'The file is larger than 50 MB. Split it and import each part.',
} as const;
