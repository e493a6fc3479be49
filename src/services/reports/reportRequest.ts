import type { Period } from '../../accounting/periods';

export interface ReportRequest {
  period: Period;
  /** Narrows the rows. The totals stay those of the whole report. */
  searchText?: string;
}
