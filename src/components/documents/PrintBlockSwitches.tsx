import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  PRINT_BLOCK_GROUPS,
  type PrintBlock,
  type PrintBlockGroup,
  type PrintConfig,
} from '../../documents/printConfig';
import { MenuGroup } from '../common/MenuGroup';
import { MenuSwitch } from '../common/MenuSwitch';

interface BlockSwitchProps {
  control: Control<PrintConfig>;
  block: PrintBlock;
}

function BlockSwitch({ control, block }: BlockSwitchProps): ReactElement {
  const { t } = useTranslation('documents');
  const { field } = useController({ control, name: `blocks.${block}` });
  const hasHint = block === 'qr' || block === 'narration';
  return (
    <MenuSwitch
      label={t(`printConfig.blocks.${block}`)}
      description={hasHint ? t(`printConfig.blockHints.${block}`) : undefined}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

interface PrintBlockSwitchesProps {
  control: Control<PrintConfig>;
  group: PrintBlockGroup;
}

export function PrintBlockSwitches({
  control,
  group,
}: PrintBlockSwitchesProps): ReactElement {
  const { t } = useTranslation('documents');
  return (
    <MenuGroup title={t(`printConfig.groups.${group}`)}>
      {PRINT_BLOCK_GROUPS[group].map(block => (
        <BlockSwitch key={block} control={control} block={block} />
      ))}
    </MenuGroup>
  );
}
