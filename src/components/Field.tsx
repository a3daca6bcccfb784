import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useContext, useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing, tones } from '../theme';
import { FormScrollContext } from './formScroll';
import { ThemedText } from './ThemedText';

export type FieldMessages = {
  label: string;
  /** Help under the control; an error replaces it. */
  hint?: string;
  error?: string;
};

type FieldProps = Partial<FieldMessages> & {
  /** Shown to the right of the label, such as a character count. */
  labelDetail?: ReactNode;
  children?: ReactNode;
};

/** A label above a control and a hint or error below it. FormScreen scrolls to it while it has an error. */
export function Field({ label, labelDetail, hint, error, children }: FieldProps) {
  const formScroll = useContext(FormScrollContext);
  const viewRef = useRef<View>(null);

  useEffect(
    () =>
      error && viewRef.current ? formScroll?.registerInvalidField(viewRef.current) : undefined,
    [error, formScroll],
  );

  return (
    <View ref={viewRef} collapsable={false} style={styles.field}>
      {!!label && (
        <View style={styles.row}>
          <ThemedText variant="label" tone="neutral" style={styles.text}>
            {label}
          </ThemedText>
          {labelDetail}
        </View>
      )}
      {children}
      {error ? (
        <View style={styles.row}>
          <View style={styles.errorIcon}>
            <CircleAlert size={sizes.iconSmall} color={tones.danger.foreground} />
          </View>
          <ThemedText
            role="alert"
            aria-live="polite"
            variant="secondary"
            tone="danger"
            style={styles.text}
          >
            {error}
          </ThemedText>
        </View>
      ) : (
        !!hint && (
          <ThemedText variant="secondary" color="textMuted">
            {hint}
          </ThemedText>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  row: { flexDirection: 'row', gap: 6 },
  text: { flex: 1 },
  errorIcon: { paddingTop: spacing.xxs },
});
