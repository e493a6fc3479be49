import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import {
  isTemporaryFailure,
  type SyncFailure,
} from '../../services/sync/syncFailure';
import type { Tone } from '../../theme';

interface FailureAppearance {
  state: 'waiting' | 'offline' | 'error';
  tone: Tone;
  icon: LucideIcon;
}

export function getFailureAppearance(failure: SyncFailure): FailureAppearance {
  if (
    failure.kind === 'exportInProgress' ||
    failure.kind === 'needsForeground'
  ) {
    return { state: 'waiting', tone: 'primary', icon: Hourglass };
  }
  return isTemporaryFailure(failure)
    ? { state: 'offline', tone: 'warning', icon: CloudOff }
    : { state: 'error', tone: 'danger', icon: CircleAlert };
}
