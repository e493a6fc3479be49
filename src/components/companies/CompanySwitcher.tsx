import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDate } from '../../accounting/dates';
import { useFirms } from '../../hooks/companies/useFirms';
import { useCompanyOverview } from '../../hooks/useCompanyOverview';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { IconTile } from '../common/IconTile';
import { Touchable } from '../common/Touchable';
import { CompanySheet } from './CompanySheet';

/** The active company's name as a screen title, which opens the list of companies. */
export function CompanySwitcher(): ReactElement {
  const { t } = useTranslation('sync');
  const { companyId, name, booksFrom } = useCompanyOverview();
  const hasSplitYears = useFirms().data?.some(
    firm => firm.companyId === companyId && firm.workbooks.length > 1,
  );
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t('companies.switchLabel', { name })}
        onPress={() => setIsSheetOpen(true)}
        style={styles.switcher}
      >
        <View style={styles.texts}>
          <AppText variant="mediumFigure" numberOfLines={2}>
            {name}
          </AppText>
          {hasSplitYears && (
            <AppText variant="caption" color="secondaryText">
              {t('companies.booksFrom', { date: formatDate(booksFrom) })}
            </AppText>
          )}
        </View>
        <IconTile icon={ChevronDown} size={28} />
      </Touchable>
      {isSheetOpen && <CompanySheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  switcher: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
  },
  texts: { flexShrink: 1 },
});
