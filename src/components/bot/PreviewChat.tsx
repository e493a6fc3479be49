import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCompanyQuery } from '../../hooks/useQueries';
import { getKeywordName, type Keyword } from '../../services/bot/keywords';
import { previewAnswer } from '../../services/bot/replyPreview';
import type { LedgerContact } from '../../services/contacts/ledgerContact';
import { createStyleHook, radii, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Card } from '../common/Card';
import { QueryView } from '../common/QueryView';
import { ScrollContent } from '../common/ScrollContent';
import { MessagePreview } from '../contacts/MessagePreview';

interface PreviewChatProps {
  /** Null stands for an owner number. */
  party: LedgerContact | null;
  keyword: Keyword;
}

export function PreviewChat({
  party,
  keyword,
}: PreviewChatProps): ReactElement {
  const { t } = useTranslation('bot');
  const styles = useStyles();
  const query = useCompanyQuery(
    ['botPreview', party?.ledgerId, keyword],
    company => previewAnswer(company, party, keyword),
  );
  return (
    <ScrollContent>
      {party?.mobileNumbers.length === 0 && (
        <Banner tone="warning" message={t('preview.noNumber')} />
      )}
      <Card>
        <View style={styles.question}>
          <AppText>{getKeywordName(keyword)}</AppText>
        </View>
        <View style={styles.answer}>
          <QueryView query={query}>
            {answer => (
              <MessagePreview
                isFullHeight
                message={answer.text}
                fileName={answer.attachment?.fileName}
              />
            )}
          </QueryView>
        </View>
      </Card>
      <AppText variant="caption" color="secondaryText" align="center">
        {t('preview.note')}
      </AppText>
    </ScrollContent>
  );
}

const useStyles = createStyleHook(colors => ({
  question: {
    alignSelf: 'flex-start',
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.small,
    borderRadius: radii.medium,
    borderTopLeftRadius: 0,
    backgroundColor: colors.field,
  },
  answer: { marginLeft: spacing.large },
}));
