import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { MenuRowContent } from '../common/MenuRowContent';
import { Touchable } from '../common/Touchable';

interface SetupStepProps {
  icon: LucideIcon;
  name:
    | 'access'
    | 'listener'
    | 'battery'
    | 'contacts'
    | 'accessibility'
    | 'overlay';
  isDone: boolean;
  onPress(): void;
}

/** A checklist row, which is a button until its step is done. */
export function SetupStep({
  icon,
  name,
  isDone,
  onPress,
}: SetupStepProps): ReactElement {
  const { t } = useTranslation('bot');
  const { label, description, action, done } = t(`setup.steps.${name}`, {
    returnObjects: true,
  });
  if (isDone) {
    return (
      <MenuRowContent icon={Check} tone="success" label={label}>
        <View>
          <Badge tone="success" label={done} />
        </View>
      </MenuRowContent>
    );
  }
  return (
    <Touchable
      aria-label={`${action}: ${label}`}
      accessibilityHint={description}
      onPress={onPress}
    >
      <MenuRowContent icon={icon} label={label} description={description}>
        <AppText variant="label" color="primary">
          {action}
        </AppText>
      </MenuRowContent>
    </Touchable>
  );
}
