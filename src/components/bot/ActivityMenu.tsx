import Eye from 'lucide-react-native/icons/eye';
import FileText from 'lucide-react-native/icons/file-text';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { MenuGroup } from '../common/MenuGroup';
import { MenuLink } from '../common/MenuLink';

const LINKS = [
  { route: 'BotPreview', name: 'preview', icon: Eye },
  { route: 'BotKeywords', name: 'aliases', icon: MessageSquareText },
  { route: 'ShareQueue', name: 'queue', icon: FileText },
  { route: 'BotLog', name: 'log', icon: ListChecks },
] as const;

export function ActivityMenu({
  queuedShareCount,
}: {
  queuedShareCount: number;
}): ReactElement {
  const { t } = useTranslation('bot');
  const navigation = useAppNavigation();
  return (
    <MenuGroup>
      {LINKS.map(({ route, name, icon }) => (
        <MenuLink
          key={route}
          icon={icon}
          label={t(`${name}.title`)}
          description={t(`${name}.description`)}
          value={
            route === 'ShareQueue' && queuedShareCount > 0
              ? String(queuedShareCount)
              : undefined
          }
          onPress={() => navigation.push(route)}
        />
      ))}
    </MenuGroup>
  );
}
