import { en } from './locales/en';
import { hi } from './locales/hi';

/** Replaces each text by the sorted names of its placeholders. */
function getPlaceholders(resource) {
  if (typeof resource === 'string') {
    return [...new Set(resource.match(/{{.*?}}/g))].sort();
  }
  return Object.fromEntries(
    Object.entries(resource).map(([key, value]) => [
      key,
      getPlaceholders(value),
    ]),
  );
}

it.each(Object.keys(en))(
  'has the same keys and placeholders in Hindi as in English: %s',
  namespace => {
    expect(getPlaceholders(hi[namespace])).toEqual(
      getPlaceholders(en[namespace]),
    );
  },
);
