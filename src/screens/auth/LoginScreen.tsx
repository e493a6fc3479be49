import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { LoginActions } from '../../components/auth/LoginActions';
import { LoginIntroduction } from '../../components/auth/LoginIntroduction';
import { ScrollContent } from '../../components/common/ScrollContent';
import { LanguageControl } from '../../components/settings/LanguageControl';
import { createStyleHook, spacing } from '../../theme';

export function LoginScreen(): ReactElement {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.page}>
      <ScrollContent contentContainerStyle={styles.content}>
        <View style={styles.language}>
          <LanguageControl />
        </View>
        <LoginIntroduction />
      </ScrollContent>
      <LoginActions />
    </SafeAreaView>
  );
}

const useStyles = createStyleHook(colors => ({
  page: { flex: 1, backgroundColor: colors.page },
  content: { paddingHorizontal: spacing.large },
  language: { alignSelf: 'flex-end', width: 176 },
}));
