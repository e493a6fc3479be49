export const SPREADSHEET_MIME_TYPE = 'application/vnd.google-apps.spreadsheet';

/** The Drive property that marks a spreadsheet as a company workbook. */
export const WORKBOOK_DRIVE_PROPERTY = {
  key: 'lekhapalWorkbook',
  value: '1',
} as const;

/** A spreadsheet whose name starts with this is a company workbook too, so one can be made by hand. */
export const WORKBOOK_NAME_PREFIX = 'Lekhapal';
