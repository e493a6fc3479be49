import { LIMITS } from '@lekhapal/workbook';
import { ExportError } from '../exportError';
import { omitEmptyFields } from '../records/emptyValues';
import { getNameKey } from '../records/masters';
import type { MasterRecord } from '../records/types';

export function getMasterId(master: MasterRecord): string {
  return master.guid ?? master.name;
}

/** The masters of one kind, by name. */
export class MasterIndex<Master extends MasterRecord> {
  readonly masters: Master[] = [];
  private readonly mastersByName = new Map<string, Master>();
  private readonly mastersByGuid = new Map<string, Master>();

  constructor(records: Master[]) {
    records.forEach(record => this.addMaster(record));
  }

  /** Merges `record` into an earlier copy: its non-empty fields win. A renamed master is found by both names. */
  addMaster(record: Master): Master {
    const earlierCopy = this.findCopy(record);
    const master = Object.assign(
      earlierCopy ?? { ...record },
      omitEmptyFields(record),
    );
    if (!earlierCopy) {
      this.masters.push(master);
    }
    this.mastersByName.set(getNameKey(master.name), master);
    if (master.guid) {
      this.mastersByGuid.set(master.guid, master);
    }
    return master;
  }

  findMaster(name: string | undefined): Master | undefined {
    return name === undefined
      ? undefined
      : this.mastersByName.get(getNameKey(name));
  }

  /** Some tools write the root as a plain `Primary`, which is also a valid name for a master. */
  getParentName({ parentName }: MasterRecord): string | undefined {
    return parentName === 'Primary' && !this.findMaster(parentName)
      ? undefined
      : parentName;
  }

  /** Returns `master`, then its ancestors from the nearest. A predefined voucher type is its own parent. */
  getAncestorPath(master: Master): Master[] {
    const path = [master];
    let parent = this.findMaster(master.parentName);
    while (parent && parent !== path.at(-1)) {
      path.push(parent);
      if (path.length > LIMITS.groupDepth) {
        throw new ExportError(
          'invalidData',
          `${master.location}: "${master.name}" is under itself, or more than ${LIMITS.groupDepth} levels deep.`,
        );
      }
      parent = this.findMaster(parent.parentName);
    }
    return path;
  }

  /** Matches only a master's current GUID or name. The maps also hold its earlier ones. */
  private findCopy({ guid, name }: Master): Master | undefined {
    const masterByGuid = guid && this.mastersByGuid.get(guid);
    if (masterByGuid && masterByGuid.guid === guid) {
      return masterByGuid;
    }
    const masterByName = this.findMaster(name);
    return masterByName && getNameKey(masterByName.name) === getNameKey(name)
      ? masterByName
      : undefined;
  }
}
