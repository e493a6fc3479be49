import { createFakeDependencies } from '../../../test/fakes/dependencies';
import { createRuntime } from '../runtime';
import { restoreLanguage, saveLanguage } from './language';

const HINDI_LOCALE = { getLanguageCodes: () => ['hi'] };

it("follows the device's language until one is saved", async () => {
  const runtime = createRuntime(
    createFakeDependencies({ locale: HINDI_LOCALE }),
  );

  await restoreLanguage(runtime);

  expect(runtime.i18n.language).toBe('hi');
});

it('restores the saved language in a new process', async () => {
  const dependencies = createFakeDependencies({ locale: HINDI_LOCALE });
  await saveLanguage(createRuntime(dependencies), 'en');
  const runtime = createRuntime(dependencies);

  await restoreLanguage(runtime);

  expect(runtime.i18n.language).toBe('en');
});
