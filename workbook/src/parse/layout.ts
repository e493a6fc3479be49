import { collectIssues, type IssueCollector } from '../issues';
import {
  BALANCE_KINDS,
  classifySheetTitle,
  CONTROL_KINDS,
  formatSheetTitle,
  getCanonicalTitle,
  isPartitionKind,
  MASTER_KINDS,
  PARTITION_KINDS,
  REQUIRED_KINDS,
  type SheetKind,
} from '../sheets/titles';

interface Partition {
  /** The suffix of its sheets' titles, such as `2026-04`, or ''. */
  name: string;
  titles: string[];
}

/** A workbook's own sheet titles, grouped by the function that parses them. */
interface WorkbookLayout {
  /** Company, and Manifest if the workbook has one. */
  controlTitles: string[];
  masterTitles: string[];
  balanceTitles: string[];
  /** Sorted by name. */
  partitions: Partition[];
}

function indexByCanonicalTitle(
  titles: string[],
  issues: IssueCollector,
): Map<string, string> {
  const titlesByCanonicalTitle = new Map<string, string>();
  for (const title of titles) {
    const canonicalTitle = getCanonicalTitle(title);
    if (canonicalTitle === null) {
      continue;
    }
    const earlierTitle = titlesByCanonicalTitle.get(canonicalTitle);
    if (earlierTitle !== undefined) {
      issues.addError({
        code: 'duplicateSheet',
        sheet: title,
        value: earlierTitle,
      });
    }
    titlesByCanonicalTitle.set(canonicalTitle, title);
  }
  return titlesByCanonicalTitle;
}

function getPartitionNames(titles: string[]): string[] {
  const names = titles.flatMap(title => {
    const identity = classifySheetTitle(title);
    return identity && isPartitionKind(identity.kind)
      ? [identity.partitionName]
      : [];
  });
  return names.length === 0 ? [''] : [...new Set(names)].sort();
}

/** Throws a `WorkbookError` if a required sheet is missing or two titles name the same sheet. */
export function getWorkbookLayout(titles: string[]): WorkbookLayout {
  return collectIssues(issues => {
    const titlesByCanonicalTitle = indexByCanonicalTitle(titles, issues);

    function selectTitles(
      kinds: readonly SheetKind[],
      partitionName = '',
    ): string[] {
      return kinds.flatMap(kind => {
        const canonicalTitle = formatSheetTitle(kind, partitionName);
        const title = titlesByCanonicalTitle.get(canonicalTitle);
        if (title === undefined && REQUIRED_KINDS.includes(kind)) {
          issues.addError({ code: 'missingSheet', sheet: canonicalTitle });
        }
        return title ?? [];
      });
    }

    return {
      controlTitles: selectTitles(CONTROL_KINDS),
      masterTitles: selectTitles(MASTER_KINDS),
      balanceTitles: selectTitles(BALANCE_KINDS),
      partitions: getPartitionNames(titles).map(name => ({
        name,
        titles: selectTitles(PARTITION_KINDS, name),
      })),
    };
  });
}
