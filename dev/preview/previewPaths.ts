/** POST `{html}` returns the PDF. */
export const PDF_PATH = '/preview-api/pdf';

/** GET returns the file that `--workbook` names, or `null`. */
export const WORKBOOK_PATH = '/preview-api/workbook';
