import { sendRequest } from '@/services/httpClient';
import { accents, colors, textColors } from '@/styles/colors';
import { commonStyles } from '@/styles/common';
import { radii, spacing } from '@/styles/layout';
import { useEffect, useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { z } from 'zod';
import { STUB_URL } from './stubUrl';
import { STUB_MODES, type StubMode } from './stubs/modes';

const stubStatusSchema = z.object({ mode: z.enum(STUB_MODES), dataLabel: z.string() });
type StubStatus = z.infer<typeof stubStatusSchema>;

/** Sets the stub server's mode when `mode` is given. Returns its status, or null when it is unreachable. */
async function requestStubStatus(mode?: StubMode): Promise<StubStatus | null> {
  const request = mode ? { method: 'PUT', data: { mode } } : { method: 'GET' };
  const body = await sendRequest({ ...request, url: `${STUB_URL}/dev/mode` }).catch(() => null);
  return stubStatusSchema.safeParse(body).data ?? null;
}

function ToolbarButton({
  label,
  isSelected,
  onPress,
}: {
  label: string;
  isSelected?: boolean;
  onPress: () => void;
}) {
  return (
    <Pressable role="button" onPress={onPress} style={[styles.button, isSelected && styles.selectedButton]}>
      <Text style={[styles.text, { color: isSelected ? textColors.onAccent : textColors.heading }]}>
        {label}
      </Text>
    </Pressable>
  );
}

/** Labels the listings as sample data and switches the stub server's mode. */
export function DevToolbar({ onRelaunch }: { onRelaunch: () => void }) {
  const [status, setStatus] = useState<StubStatus | null>(null);
  const [isExpanded, setIsExpanded] = useState(false);

  useEffect(() => {
    void requestStubStatus().then(setStatus);
  }, []);

  const summary = status ? `${status.dataLabel} · server: ${status.mode}` : 'Waiting for the stub server';
  return (
    <SafeAreaView testID="dev-toolbar" edges={['top']} style={styles.toolbar}>
      <Pressable role="button" aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <Text style={[styles.text, styles.summary]}>{`${summary} ▾`}</Text>
      </Pressable>
      {isExpanded && (
        <View style={[commonStyles.wrappingRow, styles.modes]}>
          {STUB_MODES.map((mode) => (
            <ToolbarButton
              key={mode}
              label={mode}
              isSelected={mode === status?.mode}
              onPress={() => void requestStubStatus(mode).then(setStatus)}
            />
          ))}
          <ToolbarButton label="Relaunch app" onPress={onRelaunch} />
          <Text style={styles.text}>
            Bundle modes apply at the next launch. Crisis line numbers are real.
          </Text>
        </View>
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  toolbar: { backgroundColor: colors.backgroundInset },
  text: { color: textColors.secondary, fontSize: 12, lineHeight: 16 },
  summary: { padding: spacing.xs, textAlign: 'center' },
  modes: { padding: spacing.sm },
  button: { padding: spacing.md, borderRadius: radii.control, backgroundColor: colors.controlSurface },
  selectedButton: { backgroundColor: accents.lifeline },
});
