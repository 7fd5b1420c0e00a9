// Contains a screen's rendering error, so that navigation keeps working.

import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from '../components/EmptyState';

interface Props {
  children: ReactNode;
}

export function ScreenBoundary({ children }: Props): ReactElement {
  return (
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) => (
        <ScrollView contentContainerStyle={styles.fallback}>
          <EmptyState
            icon={TriangleAlert}
            tone="watch"
            title="Couldn't show this screen"
            message="Your saved places and settings are safe."
            action={{ label: 'Try again', onPress: resetErrorBoundary }}
          />
        </ScrollView>
      )}
    >
      {children}
    </ErrorBoundary>
  );
}

const styles = StyleSheet.create({
  fallback: { flexGrow: 1, justifyContent: 'center' },
});
