import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useRuntime } from '../../hooks/useRuntime';
import type { Language } from '../../i18n/createI18n';
import { saveLanguage } from '../../services/settings/language';
import { SegmentedControl } from '../common/SegmentedControl';

/** Each name is in its own language, so that it is readable whichever one is selected. */
const LANGUAGE_OPTIONS: { value: Language; label: string }[] = [
  { value: 'en', label: 'English' },
  { value: 'hi', label: 'हिन्दी' },
];

export function LanguageControl(): ReactElement {
  const { i18n } = useTranslation();
  const runtime = useRuntime();
  const selection = useAction((language: Language) =>
    saveLanguage(runtime, language),
  );
  return (
    <SegmentedControl
      options={LANGUAGE_OPTIONS}
      value={i18n.language as Language}
      onChange={selection.run}
    />
  );
}
