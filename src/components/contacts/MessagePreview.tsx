import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { createStyleHook, radii, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { IconTile } from '../common/IconTile';

/** Keeps the buttons below a long message on the screen. */
const MAX_HEIGHT = 320;

/** WhatsApp's bold markup. `split` puts the captured texts at the odd indexes. */
const BOLD_SPAN = /\*([^*\n]+)\*/;

interface MessagePreviewProps {
  message: string;
  fileName?: string;
  /** Removes the height limit, for a preview that is not in a sheet. */
  isFullHeight?: boolean;
}

/** A chat bubble with the text and the attachment of an outgoing message. */
export function MessagePreview({
  message,
  fileName,
  isFullHeight = false,
}: MessagePreviewProps): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      nestedScrollEnabled
      persistentScrollbar
      style={[styles.bubble, !isFullHeight && styles.limitedHeight]}
      contentContainerStyle={styles.content}
    >
      {fileName ? (
        <View style={styles.attachment}>
          <IconTile icon={FileText} tone="danger" />
          <AppText variant="label" style={styles.fileName}>
            {fileName}
          </AppText>
        </View>
      ) : null}
      <AppText>
        {message.split(BOLD_SPAN).map((text, index) =>
          index % 2 === 0 ? (
            text
          ) : (
            <AppText key={index} variant="strong">
              {text}
            </AppText>
          ),
        )}
      </AppText>
    </ScrollView>
  );
}

const useStyles = createStyleHook(colors => ({
  limitedHeight: { maxHeight: MAX_HEIGHT },
  bubble: {
    borderRadius: radii.medium,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.successTint,
  },
  content: { gap: spacing.small, padding: spacing.medium },
  attachment: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    padding: spacing.small,
    borderRadius: radii.small,
    backgroundColor: colors.card,
  },
  fileName: { flex: 1 },
}));
