import { LocaleProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { FeedbackPanel } from './FeedbackPanel';
import { CrisisBar } from '@/components/crisis/CrisisBar';
import { DisplayProvider, useDisplay } from '@/hooks/useDisplay';
import { FeedbackProvider } from '@/hooks/useFeedback';
import { colors } from '@/styles/colors';
import { commonStyles } from '@/styles/common';

function ShellLayout({ children }: PropsWithChildren) {
  const direction = useDisplay().isRtl ? 'rtl' : 'ltr';
  return (
    <LocaleProvider direction={direction}>
      <StatusBar style="light" />
      <SafeAreaView edges={['left', 'right']} style={styles.root}>
        {/* Edge-to-edge Android does not resize for the keyboard, so both platforms need the padding. */}
        <KeyboardAvoidingView behavior="padding" style={[commonStyles.fill, { direction }]}>
          <View style={commonStyles.fill}>{children}</View>
          <FeedbackPanel />
          <CrisisBar />
        </KeyboardAvoidingView>
      </SafeAreaView>
    </LocaleProvider>
  );
}

/** Puts the crisis bar under `children`. It depends on no storage, network or bundle, so the error boundary uses it too. */
export function AppShell({ children }: PropsWithChildren) {
  return (
    <DisplayProvider>
      <FeedbackProvider>
        <ShellLayout>{children}</ShellLayout>
      </FeedbackProvider>
    </DisplayProvider>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
