import { type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TaxedAmounts } from '../../accounting/gst';
import type { BillDetails } from '../../accounting/pos/billDetails';
import type { BillLinesState } from '../../hooks/pos/useBillLines';
import { spacing } from '../../theme';
import { MenuGroup } from '../common/MenuGroup';
import { MenuSwitch } from '../common/MenuSwitch';
import { AddItemButton } from './AddItemButton';
import { LineFields } from './LineFields';
import { LineSummary } from './LineSummary';

interface LinesCardProps {
  lines: BillLinesState;
  lineAmounts: TaxedAmounts[];
  chargesGst: boolean;
}

export function LinesCard({
  lines,
  lineAmounts,
  chargesGst,
}: LinesCardProps): ReactElement {
  const { t } = useTranslation('pos');
  const [lineValues, ratesIncludeTax] = useWatch<
    BillDetails,
    ['lines', 'ratesIncludeTax']
  >({ name: ['lines', 'ratesIncludeTax'] });
  const amountName = ratesIncludeTax ? 'totalAmount' : 'taxableAmount';

  // Watched values follow `fields` one render after a line is added.
  const rows = lines.fields.map((field, index) => {
    const isExpanded = index === lines.expandedIndex;
    return (
      <View key={field.id}>
        <LineSummary
          line={lineValues[index] ?? field}
          amount={lineAmounts[index]?.[amountName] ?? 0}
          isExpanded={isExpanded}
          onPress={() => lines.setExpandedIndex(isExpanded ? null : index)}
          onRemove={() => lines.removeLine(index)}
        />
        {isExpanded && (
          <LineFields
            index={index}
            chargesGst={chargesGst}
            ratesIncludeTax={ratesIncludeTax}
            onStepQuantity={step => lines.changeQuantity(index, step)}
          />
        )}
      </View>
    );
  });

  return (
    <MenuGroup title={t('form.items')}>
      {rows}
      <View style={styles.addItem}>
        <AddItemButton lineCount={rows.length} onSelect={lines.addItem.run} />
      </View>
      {chargesGst && (
        <MenuSwitch
          label={t('form.ratesIncludeTax')}
          value={ratesIncludeTax}
          onChange={lines.setRatesIncludeTax}
        />
      )}
    </MenuGroup>
  );
}

const styles = StyleSheet.create({
  addItem: { padding: spacing.medium },
});
