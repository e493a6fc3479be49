import {
  findPredefinedGroup,
  type Group,
  type GroupNature,
  PREDEFINED_GROUPS,
} from '@lekhapal/workbook';
import type { GroupRecord } from '../records/types';
import type { Diagnostics } from './diagnostics';
import { getMasterId, MasterIndex } from './masterIndex';

/** Indexes `records` with all predefined groups, each marked by the canonical spelling of its `reservedName`. */
export function indexGroups(records: GroupRecord[]): MasterIndex<GroupRecord> {
  const groups = new MasterIndex(records);
  const currentNames = new Map<string | undefined, string>();
  for (const { reservedName, parentId } of PREDEFINED_GROUPS) {
    const master =
      groups.masters.find(
        group =>
          findPredefinedGroup(group.reservedName ?? '')?.reservedName ===
          reservedName,
      ) ??
      groups.findMaster(reservedName) ??
      groups.addMaster({ name: reservedName, location: 'Predefined groups' });
    master.reservedName = reservedName;
    master.parentName ??= currentNames.get(parentId);
    currentNames.set(reservedName, master.name);
  }
  return groups;
}

function getCustomNature({
  isRevenue,
  isDeemedPositive,
}: GroupRecord): GroupNature {
  if (isRevenue) {
    return isDeemedPositive ? 'expense' : 'income';
  }
  return isDeemedPositive ? 'asset' : 'liability';
}

/** A custom group can have the name that a renamed predefined group left free, and must not take its role. */
function getReservedName({ reservedName, name }: GroupRecord): string {
  return (
    reservedName ?? (findPredefinedGroup(name) ? `${name} (custom)` : name)
  );
}

function checkPrimaryGroup(
  primaryGroup: GroupRecord,
  groups: MasterIndex<GroupRecord>,
  diagnostics: Diagnostics,
): void {
  const { name, location, reservedName, isRevenue, isDeemedPositive } =
    primaryGroup;
  const parentName = groups.getParentName(primaryGroup);
  if (parentName && !groups.findMaster(parentName)) {
    diagnostics.addMissingMaster(location, 'group', parentName);
  } else if (
    !findPredefinedGroup(reservedName ?? '') &&
    isRevenue === undefined &&
    isDeemedPositive === undefined
  ) {
    diagnostics.addError(
      location,
      `the nature of the primary group "${name}" is not given. Export All Masters from Tally.`,
    );
  }
}

export function convertGroups(
  groups: MasterIndex<GroupRecord>,
  diagnostics: Diagnostics,
): Group[] {
  return groups.masters.map(group => {
    const path = groups.getAncestorPath(group);
    const primaryGroup = path[path.length - 1];
    checkPrimaryGroup(primaryGroup, groups, diagnostics);
    const predefinedGroup = findPredefinedGroup(getReservedName(primaryGroup));
    return {
      id: getMasterId(group),
      name: group.name,
      parentId: path.length > 1 ? getMasterId(path[1]) : undefined,
      nature: predefinedGroup?.nature ?? getCustomNature(primaryGroup),
      reservedName: getReservedName(group),
      affectsGrossProfit:
        predefinedGroup?.affectsGrossProfit ??
        primaryGroup.affectsGrossProfit ??
        false,
    };
  });
}
