export const transfer = {
  rejected: {
    tooLarge: 'This file is over the {{limit}} MB limit. Export a shorter period and try again.',
    tooManyRows:
      'This file is over the limit of {{limit}} rows. Export a shorter period and try again.',
    zip: 'This is a zip archive. Tap it in the Files app to unpack it, then choose the CSV file inside that has your weights.',
    workbook:
      'This is a spreadsheet workbook. Open it in Numbers, Excel or Google Sheets, export it as CSV, then choose that file.',
    zipOrWorkbook:
      'This is a zip archive or a workbook. Tap a zip in the Files app to unpack it, or export the workbook as CSV. Then choose the CSV file.',
    notText:
      'This is not a UTF-8 text file. Open it in a spreadsheet app, save it as “CSV UTF-8”, then choose that file.',
    empty: 'This file is empty. Export it again from the other app.',
    noHeader:
      'No row names a date column and a measurement column. The file starts with “{{firstLine}}”. Add headings such as “Date” and “Weight (kg)” above your numbers.',
    unclosedQuote:
      'Row {{rowNumber}} has a quotation mark without a partner, so the rows after it can’t be told apart. Remove it and try again.',
    noValues: 'This file has the right headings but no measurements below them.',
    allSkipped: 'No row could be imported. {{row}}. {{help}}',
    unreadable: 'This file could not be opened. If it is in iCloud, download it first.',
  },
  skipped: {
    row: 'Row {{rowNumber}}',
    rowWithText: 'Row {{rowNumber}}: “{{text}}”',
    reason: {
      noValue: 'No measurement',
      otherMeasurement: 'Another kind of measurement',
      invalidDate: 'Date not readable',
      futureDate: 'Date in the future',
      invalidNumber: 'Not a number',
      unsupportedUnit: 'Unit not supported',
      outOfRange: 'Outside the possible range',
      extraCells: 'More cells than headings',
      otherPerson: 'Someone else’s',
      repeatedReading: 'Listed twice',
      filledInDay: 'Filled in by Fitbit',
    },
    help: {
      noValue: 'These rows have no weight or body measurement.',
      otherMeasurement: 'Evenkeel tracks weight, waist, body fat, muscle mass and visceral fat.',
      invalidDate: 'A date needs a day, a month and a year, like 2026-03-14.',
      futureDate: 'The date is after today.',
      invalidNumber: 'A value needs to be a number, like 78.4.',
      unsupportedUnit: 'Use kg, lb, cm, inches or %. Write stones like “12 st 4 lb”.',
      outOfRange: 'The value is too low or too high for its unit. Check the unit.',
      extraCells: 'A comma inside a value splits it in two. Put it in quotes or use a point.',
      otherPerson: 'These rows belong to another person in the file.',
      repeatedReading: 'The same reading appears earlier with the same time.',
      filledInDay: 'Fitbit repeats your last weight on days without a weigh-in.',
    },
  },
} as const;
