import { yupResolver } from '@hookform/resolvers/yup';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useBotConfigUpdate } from '../../hooks/bot/useBotConfigUpdate';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { createAliasSchema } from '../../services/bot/aliasSchema';
import {
  type BotConfig,
  setAlias,
  setMembership,
} from '../../services/bot/botConfig';
import {
  getAliases,
  getKeywordName,
  type Keyword,
} from '../../services/bot/keywords';
import { spacing } from '../../theme';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { DiscardChangesDialog } from '../common/DiscardChangesDialog';
import { FormTextField } from '../common/FormTextField';
import { MenuSwitch } from '../common/MenuSwitch';
import { SheetRows } from './SheetRows';

const MAX_ALIAS_LENGTH = 40;

interface AliasSheetProps {
  keyword: Keyword;
  config: BotConfig;
  onClose(): void;
}

/** Turns one keyword on or off, and edits its aliases. Open while it is mounted. */
export function AliasSheet({
  keyword,
  config,
  onClose,
}: AliasSheetProps): ReactElement {
  const { t, i18n } = useTranslation('bot');
  const account = useAccount();
  const updateConfig = useBotConfigUpdate();
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: yupResolver(createAliasSchema(i18n, config.aliases)),
    defaultValues: { alias: '' },
  });
  const remove = useAction((alias: string) =>
    setAlias(account, keyword, alias, false),
  );
  const add = useAction(
    handleSubmit(async ({ alias }) => {
      await setAlias(account, keyword, alias, true);
      reset();
    }),
  );

  return (
    <BottomSheet
      title={getKeywordName(keyword)}
      onClose={formState.isDirty ? () => setIsConfirmingClose(true) : onClose}
    >
      <SheetRows>
        <MenuSwitch
          label={t('aliases.switch')}
          description={t(`keywords.${keyword}`)}
          value={!config.disabledKeywords.includes(keyword)}
          onChange={isEnabled =>
            updateConfig(({ disabledKeywords }) => ({
              disabledKeywords: setMembership(
                disabledKeywords,
                keyword,
                !isEnabled,
              ),
            }))
          }
        />
      </SheetRows>
      <View style={styles.chips}>
        {getAliases(keyword, config.aliases).map(alias => (
          <Chip
            key={alias}
            icon={X}
            label={alias}
            accessibilityLabel={t('remove', { name: alias })}
            onPress={() => remove.run(alias)}
          />
        ))}
      </View>
      <FormTextField
        control={control}
        name="alias"
        autoCapitalize="none"
        maxLength={MAX_ALIAS_LENGTH}
        label={t('aliases.label')}
        hint={t('aliases.hint')}
        onSubmitEditing={() => add.run()}
      />
      <Button
        label={t('aliases.add')}
        isLoading={add.isRunning}
        onPress={add.run}
      />
      {isConfirmingClose && (
        <DiscardChangesDialog
          onConfirm={onClose}
          onClose={() => setIsConfirmingClose(false)}
        />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.small },
});
