import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { iconSizes, useColors } from '../../theme';
import { AppText } from './AppText';
import { MenuRowContent, type MenuRowContentProps } from './MenuRowContent';
import { Touchable } from './Touchable';

interface MenuLinkProps extends MenuRowContentProps {
  /** A short current value, before the chevron. */
  value?: string;
  onPress(): void;
}

export function MenuLink({
  value,
  onPress,
  ...content
}: MenuLinkProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable onPress={onPress}>
      <MenuRowContent {...content}>
        {value ? <AppText color="secondaryText">{value}</AppText> : null}
        <ChevronRight size={iconSizes.medium} color={colors.secondaryText} />
      </MenuRowContent>
    </Touchable>
  );
}
