import type { LucideIcon } from 'lucide-react-native';
import BellOff from 'lucide-react-native/icons/bell-off';
import Building from 'lucide-react-native/icons/building';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Unplug from 'lucide-react-native/icons/unplug';
import type { BotState } from '../../services/bot/botState';
import type { Tone } from '../../theme';

export const STATE_APPEARANCE: Record<
  BotState,
  { tone: Tone; icon: LucideIcon; badge: 'on' | 'off' | 'paused' }
> = {
  off: { tone: 'primary', icon: MessageCircle, badge: 'off' },
  licenceEnded: { tone: 'danger', icon: Lock, badge: 'paused' },
  accessMissing: { tone: 'warning', icon: BellOff, badge: 'paused' },
  disconnected: { tone: 'warning', icon: Unplug, badge: 'paused' },
  noCompany: { tone: 'warning', icon: Building, badge: 'paused' },
  demo: { tone: 'success', icon: CircleCheck, badge: 'on' },
  running: { tone: 'success', icon: CircleCheck, badge: 'on' },
};
