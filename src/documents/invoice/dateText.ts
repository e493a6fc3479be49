import moment from 'moment';
import { formatDate, parseIsoDate } from '../../accounting/dates';

/** Formats a date of the dispatch or e-way details. A hand-made workbook can hold any text there. */
export function formatDateText(text: string = ''): string {
  return moment.utc(text, moment.HTML5_FMT.DATE, true).isValid()
    ? formatDate(parseIsoDate(text))
    : text;
}
