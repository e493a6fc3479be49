import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { DriveFile } from '../../api/driveApi';
import { listDriveWorkbooks } from '../../services/companies/driveWorkbooks';
import {
  getSyncFailure,
  type SyncFailure,
} from '../../services/sync/syncFailure';
import { useAccount } from '../useAccount';

export interface DriveWorkbooks {
  /** Undefined while loading and after a failure. */
  files: DriveFile[] | undefined;
  failure: SyncFailure | null;
  reloadFiles(): void;
}

export function useDriveWorkbooks(): DriveWorkbooks {
  const account = useAccount();
  // Not a query: every local write reloads the queries, and this one would send requests.
  const { data, error, mutate } = useMutation({
    mutationFn: () => listDriveWorkbooks(account),
    networkMode: 'always',
    gcTime: 0,
  });
  useEffect(() => mutate(), [mutate]);
  return {
    files: data,
    failure: error && getSyncFailure(error),
    reloadFiles: mutate,
  };
}
