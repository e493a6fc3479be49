import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import FileText from 'lucide-react-native/icons/file-text';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import type { BubbleSending } from '../../hooks/bubble/useBubbleSend';
import { BUBBLE_ACTIONS } from '../../services/bubble/bubbleDocument';
import { createStyleHook, radii, spacing, useColors } from '../../theme';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { IconTile } from '../common/IconTile';
import { Touchable } from '../common/Touchable';

const ICON_TILE_SIZE = 40;

const ACTION_ICONS = {
  statement: NotebookText,
  outstanding: CalendarClock,
  bill: FileText,
  receipts: ReceiptIndianRupee,
};

export function ActionGrid({
  runningAction,
  disabledReason,
  sendAction,
}: BubbleSending): ReactElement {
  const { t } = useTranslation('bot');
  const colors = useColors();
  const styles = useStyles();
  const isDisabled = disabledReason !== undefined;
  return (
    <>
      {isDisabled && <Banner tone="danger" message={disabledReason} />}
      <View style={styles.grid}>
        {BUBBLE_ACTIONS.map(action => (
          <Touchable
            key={action}
            disabled={isDisabled}
            aria-busy={action === runningAction}
            onPress={() => sendAction(action)}
            style={styles.tile}
          >
            {action === runningAction ? (
              <ActivityIndicator size={ICON_TILE_SIZE} color={colors.primary} />
            ) : (
              <IconTile
                isSolid={!isDisabled}
                tone={isDisabled ? 'neutral' : 'primary'}
                icon={ACTION_ICONS[action]}
                size={ICON_TILE_SIZE}
              />
            )}
            <AppText
              variant="strong"
              align="center"
              color={isDisabled ? 'secondaryText' : 'text'}
            >
              {t(`bubble.actions.${action}`)}
            </AppText>
          </Touchable>
        ))}
      </View>
    </>
  );
}

const useStyles = createStyleHook(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.medium },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    alignItems: 'center',
    gap: spacing.small,
    padding: spacing.medium,
    borderRadius: radii.large,
    backgroundColor: colors.primaryTint,
  },
}));
