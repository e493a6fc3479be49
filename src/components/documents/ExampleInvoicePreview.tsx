import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PrintConfig } from '../../documents/printConfig';
import { useCompanyQuery } from '../../hooks/useQueries';
import { renderExampleInvoice } from '../../services/documents/exampleInvoice';
import { createStyleHook, radii, shadows, spacing } from '../../theme';
import { Banner } from '../common/Banner';
import { IconButton } from '../common/IconButton';
import { QueryView } from '../common/QueryView';
import { HtmlPreview } from './HtmlPreview';

const A4_ASPECT_RATIO = 210 / 297;

/** Starts with the whole page in view, so that the effect of every switch is visible. */
export function ExampleInvoicePreview({
  config,
}: {
  config: PrintConfig;
}): ReactElement {
  const { t } = useTranslation('documents');
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const query = useCompanyQuery(['exampleInvoice', config], company =>
    renderExampleInvoice(company, config),
  );
  if (query.data === null) {
    return (
      <View style={styles.notice}>
        <Banner
          title={t('printConfig.noInvoice')}
          message={t('printConfig.noInvoiceHint')}
        />
      </View>
    );
  }
  return (
    <View style={[styles.preview, isExpanded && styles.expandedPreview]}>
      <QueryView query={query}>
        {html => (
          <View style={isExpanded ? styles.expandedPage : styles.wholePage}>
            {html !== null && <HtmlPreview html={html} />}
          </View>
        )}
      </QueryView>
      <View style={styles.sizeButton}>
        <IconButton
          icon={isExpanded ? Minimize2 : Maximize2}
          label={t(isExpanded ? 'preview.collapse' : 'preview.expand')}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  preview: {
    height: '42%',
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.border,
  },
  expandedPreview: { height: '100%' },
  wholePage: {
    height: '100%',
    aspectRatio: A4_ASPECT_RATIO,
    alignSelf: 'center',
  },
  expandedPage: { flex: 1 },
  sizeButton: {
    position: 'absolute',
    right: spacing.medium,
    bottom: spacing.medium,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  notice: { padding: spacing.medium, paddingBottom: 0 },
}));
