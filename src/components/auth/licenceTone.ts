import type { LicenceStatus } from '../../services/licence/licenceStatus';
import type { Tone } from '../../theme';

export function getLicenceTone(status: LicenceStatus): Tone {
  if (!status.isActive) {
    return 'danger';
  }
  if (status.isEndingSoon) {
    return 'warning';
  }
  return status.state === 'paid' ? 'success' : 'primary';
}
