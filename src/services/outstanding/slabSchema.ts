import type { i18n as I18n } from 'i18next';
import { array, object, type ObjectSchema, string } from 'yup';

/** With the open-ended slab, this many columns still fit an A4 page. */
export const MAX_SLAB_BOUND_COUNT = 5;

const DAY_COUNT = /^0*[1-9]\d{0,3}$/;

export interface SlabForm {
  bounds: { days: string }[];
}

export function createSlabForm(bounds: readonly number[]): SlabForm {
  return { bounds: bounds.map(days => ({ days: String(days) })) };
}

export function getFormBounds(form: SlabForm): number[] {
  return form.bounds.map(({ days }) => Number(days));
}

export function createSlabSchema(i18n: I18n): ObjectSchema<SlabForm> {
  const t = i18n.getFixedT(null, 'outstanding', 'slabEditor.errors');
  const bound = object({
    days: string().defined().trim().matches(DAY_COUNT, t('dayCount')),
  });
  return object({
    bounds: array(bound)
      .required()
      .test('ascending', (rows, context) => {
        const bounds = getFormBounds({ bounds: rows });
        const invalidIndex = bounds.findIndex(
          (days, index) => index > 0 && days <= bounds[index - 1],
        );
        return (
          invalidIndex === -1 ||
          context.createError({
            path: `bounds[${invalidIndex}].days`,
            message: t('ascending', { days: bounds[invalidIndex - 1] }),
          })
        );
      }),
  });
}
