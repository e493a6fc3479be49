import { useState } from 'react';
import {
  type FieldArrayWithId,
  useFieldArray,
  type UseFormReturn,
} from 'react-hook-form';
import type { BillDetails } from '../../accounting/pos/billDetails';
import { findInvalidNumberName } from '../../accounting/pos/lineNumbers';
import {
  getRateAfterTaxSwitch,
  stepQuantity,
} from '../../accounting/pos/lineValues';
import {
  type BillableItem,
  createBillLine,
} from '../../services/pos/billLines';
import { type Action, useAction } from '../useAction';
import { useCompany } from '../useCompany';

export interface BillLinesState {
  /** Their `id` is a stable React key. Their numbers are initial values only. */
  fields: FieldArrayWithId<BillDetails, 'lines'>[];
  /** The one line that shows its inputs. */
  expandedIndex: number | null;
  setExpandedIndex(index: number | null): void;
  /** Adds one to the quantity of a stock item that the bill already has. */
  addItem: Action<[BillableItem]>;
  removeLine(index: number): void;
  focusInvalidLine(): void;
  changeQuantity(index: number, step: 1 | -1): void;
  setRatesIncludeTax(ratesIncludeTax: boolean): void;
}

export function useBillLines({
  control,
  getValues,
  setValue,
  setFocus,
}: UseFormReturn<BillDetails>): BillLinesState {
  const company = useCompany();
  const { fields, append, remove } = useFieldArray({ control, name: 'lines' });
  const [expandedIndex, setExpandedIndex] = useState<number | null>(null);

  function changeQuantity(index: number, step: 1 | -1): void {
    const name = `lines.${index}.quantity` as const;
    setValue(name, stepQuantity(getValues(name), step), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  const addItem = useAction(async (item: BillableItem) => {
    const { lines, ratesIncludeTax } = getValues();
    const existingIndex = lines.findIndex(
      line => line.itemId !== null && line.itemId === item.itemId,
    );
    if (existingIndex === -1) {
      append(await createBillLine(company, item, ratesIncludeTax), {
        shouldFocus: false,
      });
      setExpandedIndex(lines.length);
    } else {
      changeQuantity(existingIndex, 1);
      setExpandedIndex(existingIndex);
    }
  });

  function removeLine(index: number): void {
    setExpandedIndex(null);
    remove(index);
  }

  function focusInvalidLine(): void {
    const invalidNames = getValues('lines').map(findInvalidNumberName);
    const index = invalidNames.findIndex(Boolean);
    const name = invalidNames[index];
    if (name) {
      setExpandedIndex(index);
      setFocus(`lines.${index}.${name}`);
    }
  }

  function setRatesIncludeTax(ratesIncludeTax: boolean): void {
    setValue('ratesIncludeTax', ratesIncludeTax, { shouldDirty: true });
    getValues('lines').forEach((line, index) =>
      setValue(
        `lines.${index}.rate`,
        getRateAfterTaxSwitch(line, ratesIncludeTax),
        { shouldDirty: true },
      ),
    );
  }

  return {
    fields,
    expandedIndex,
    setExpandedIndex,
    addItem,
    removeLine,
    focusInvalidLine,
    changeQuantity,
    setRatesIncludeTax,
  };
}
