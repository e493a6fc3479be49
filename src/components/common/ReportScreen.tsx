import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCompanyOverview } from '../../hooks/useCompanyOverview';
import { ChipRow } from './ChipRow';
import type { HeaderProps } from './Header';
import { HiddenWhileTyping } from './HiddenWhileTyping';
import { IconButton } from './IconButton';
import { Screen } from './Screen';
import { SearchField } from './SearchField';

interface ReportScreenProps extends HeaderProps {
  searchText: string;
  onChangeSearchText(text: string): void;
  /** A `SegmentedControl` above the filters. */
  tabs?: ReactNode;
  /** The period control and other chips. */
  filters?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every report. The search field opens from the header, which leaves more height to the rows. */
export function ReportScreen({
  searchText,
  onChangeSearchText,
  subtitle,
  actions,
  tabs,
  filters,
  ...screenProps
}: ReportScreenProps): ReactElement {
  const { t } = useTranslation();
  const company = useCompanyOverview();
  const [isSearchOpen, setIsSearchOpen] = useState(false);

  function toggleSearch(): void {
    onChangeSearchText('');
    setIsSearchOpen(!isSearchOpen);
  }

  return (
    <Screen
      {...screenProps}
      subtitle={subtitle ?? company.name}
      actions={
        <>
          <IconButton
            icon={isSearchOpen ? SearchX : Search}
            label={isSearchOpen ? t('closeSearch') : t('searchReport')}
            onPress={toggleSearch}
          />
          {actions}
        </>
      }
      toolbar={
        <>
          {isSearchOpen && (
            <SearchField
              autoFocus
              value={searchText}
              onChangeText={onChangeSearchText}
            />
          )}
          <HiddenWhileTyping>
            {tabs}
            {filters ? <ChipRow>{filters}</ChipRow> : null}
          </HiddenWhileTyping>
        </>
      }
    />
  );
}
