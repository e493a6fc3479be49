import Check from 'lucide-react-native/icons/check';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDate, formatTimestamp } from '../../accounting/dates';
import type { DownloadedWorkbook } from '../../database/account/workbookQueries';
import { useAppSelector } from '../../hooks/useStore';
import type { Firm } from '../../services/companies/firms';
import { iconSizes, spacing, useColors } from '../../theme';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { InitialDisc } from '../common/InitialDisc';
import { Touchable } from '../common/Touchable';

const DISC_SIZE = 40;

interface FirmRowsProps {
  firm: Firm;
  onSelect(workbook: DownloadedWorkbook): void;
  /** Adds a Remove button to each row except the active company's. */
  onRemove?(workbook: DownloadedWorkbook): void;
}

/** A row for the firm's newest books, with its earlier years indented below. */
export function FirmRows({
  firm,
  onSelect,
  onRemove,
}: FirmRowsProps): ReactElement {
  const { t } = useTranslation('sync');
  const colors = useColors();
  const activeWorkbookId = useAppSelector(
    state => state.company.activeCompany?.workbookId,
  );

  function renderRow(
    workbook: DownloadedWorkbook,
    index: number,
  ): ReactElement {
    const isNewest = index === 0;
    const isActive = workbook.workbookId === activeWorkbookId;
    return (
      <View key={workbook.workbookId} style={styles.row}>
        <Touchable
          aria-selected={isActive}
          onPress={() => onSelect(workbook)}
          style={styles.choice}
        >
          <View style={styles.disc}>
            {isNewest && <InitialDisc name={firm.name} size={DISC_SIZE} />}
          </View>
          <View style={styles.texts}>
            {isNewest && <AppText variant="strong">{firm.name}</AppText>}
            {firm.workbooks.length > 1 && (
              <AppText>
                {t('companies.booksFrom', {
                  date: formatDate(workbook.booksFrom),
                })}
              </AppText>
            )}
            <AppText variant="caption" color="secondaryText">
              {t('lastSynced', {
                time: formatTimestamp(workbook.lastSyncedAt),
              })}
            </AppText>
          </View>
          {isActive && (
            <Check
              size={iconSizes.large}
              color={colors.primary}
              style={styles.check}
            />
          )}
        </Touchable>
        {onRemove && !isActive && (
          <IconButton
            icon={Trash2}
            color="secondaryText"
            label={t('companies.removeLabel', { name: workbook.name })}
            onPress={() => onRemove(workbook)}
          />
        )}
      </View>
    );
  }

  return <View style={styles.firm}>{firm.workbooks.map(renderRow)}</View>;
}

const styles = StyleSheet.create({
  firm: { padding: spacing.tiny, paddingLeft: spacing.large },
  row: { flexDirection: 'row', alignItems: 'center' },
  choice: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    paddingVertical: spacing.small,
  },
  disc: { width: DISC_SIZE },
  texts: { flex: 1 },
  check: { marginRight: spacing.medium },
});
