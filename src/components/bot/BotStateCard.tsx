import FileText from 'lucide-react-native/icons/file-text';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { BotOverview } from '../../hooks/bot/useBotOverview';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Badge } from '../common/Badge';
import { MenuGroup } from '../common/MenuGroup';
import { MenuLink } from '../common/MenuLink';
import { MenuRowContent } from '../common/MenuRowContent';
import { Touchable } from '../common/Touchable';
import { STATE_APPEARANCE } from './stateAppearance';

export function BotStateCard({
  state,
  queuedShareCount,
}: BotOverview): ReactElement {
  const { t } = useTranslation('bot');
  const navigation = useAppNavigation();
  const { tone, badge } = STATE_APPEARANCE[state];
  return (
    <MenuGroup>
      <Touchable onPress={() => navigation.push('BotSettings')}>
        <MenuRowContent
          icon={MessageCircle}
          tone="success"
          label={t('title')}
          description={t(`states.${state}.title`)}
        >
          <View>
            <Badge tone={tone} label={t(`badges.${badge}`)} />
          </View>
        </MenuRowContent>
      </Touchable>
      {queuedShareCount > 0 && (
        <MenuLink
          icon={FileText}
          tone="warning"
          label={t('queue.count', { count: queuedShareCount })}
          onPress={() => navigation.push('ShareQueue')}
        />
      )}
    </MenuGroup>
  );
}
