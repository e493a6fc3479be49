import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type BotLogEntry, getSenderLabel } from '../../services/bot/botLog';
import { spacing, type Tone } from '../../theme';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { RequestCaption } from './RequestCaption';

const TONE_BY_RESULT: Record<BotLogEntry['result'], Tone> = {
  sent: 'success',
  unknownSender: 'neutral',
  refused: 'warning',
  error: 'danger',
};

export function LogEntrySummary({
  entry,
}: {
  entry: BotLogEntry;
}): ReactElement {
  const { t } = useTranslation('bot');
  const { result, reason, shareState } = entry;
  return (
    <View style={styles.summary}>
      <View style={styles.heading}>
        <AppText variant="strong" numberOfLines={2} style={styles.name}>
          {getSenderLabel(entry)}
        </AppText>
        <Badge
          tone={TONE_BY_RESULT[result]}
          label={t(`log.results.${result}`)}
        />
      </View>
      <RequestCaption {...entry} />
      <AppText variant="caption">
        {reason
          ? t(`log.reasons.${reason}`)
          : t(`log.shareStates.${shareState ?? 'none'}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.tiny },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  name: { flex: 1 },
});
