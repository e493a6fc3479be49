import { yupResolver } from '@hookform/resolvers/yup';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DEFAULT_SLAB_BOUNDS } from '../../accounting/ageing';
import { showSuccessToast } from '../../hooks/toasts';
import { useAction } from '../../hooks/useAction';
import { useCompany } from '../../hooks/useCompany';
import { saveSlabBounds } from '../../services/outstanding/ageingSlabs';
import {
  createSlabForm,
  createSlabSchema,
  getFormBounds,
  MAX_SLAB_BOUND_COUNT,
} from '../../services/outstanding/slabSchema';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { Card } from '../common/Card';
import { DiscardChangesGuard } from '../common/DiscardChangesGuard';
import { ScrollContent } from '../common/ScrollContent';
import { SlabBoundField } from './SlabBoundField';
import { SlabPreview } from './SlabPreview';

export function SlabEditor({
  bounds,
}: {
  bounds: readonly number[];
}): ReactElement {
  const { t, i18n } = useTranslation(['outstanding', 'common']);
  const company = useCompany();
  const schema = createSlabSchema(i18n);
  const { control, handleSubmit, reset, watch, formState } = useForm({
    mode: 'onTouched',
    resolver: yupResolver(schema),
    defaultValues: createSlabForm(bounds),
  });
  const { fields, append, remove, replace } = useFieldArray({
    control,
    name: 'bounds',
  });
  const values = watch();
  const save = useAction(
    handleSubmit(async form => {
      await saveSlabBounds(company, getFormBounds(form));
      reset(form);
      showSuccessToast(t('slabEditor.saved'));
    }),
  );

  return (
    <ScrollContent>
      <Card>
        <AppText color="secondaryText">{t('slabEditor.explanation')}</AppText>
        {fields.map((field, index) => (
          <SlabBoundField
            key={field.id}
            control={control}
            index={index}
            onRemove={fields.length > 1 ? () => remove(index) : undefined}
          />
        ))}
        {schema.isValidSync(values) && (
          <SlabPreview bounds={getFormBounds(values)} />
        )}
        <ButtonRow>
          {fields.length < MAX_SLAB_BOUND_COUNT && (
            <Button
              variant="secondary"
              icon={Plus}
              label={t('slabEditor.add')}
              onPress={() => append({ days: '' })}
            />
          )}
          <Button
            variant="text"
            label={t('slabEditor.reset')}
            onPress={() => replace(createSlabForm(DEFAULT_SLAB_BOUNDS).bounds)}
          />
        </ButtonRow>
      </Card>
      <Button
        label={t('common:save')}
        isLoading={save.isRunning}
        onPress={save.run}
      />
      <DiscardChangesGuard hasChanges={formState.isDirty} />
    </ScrollContent>
  );
}
