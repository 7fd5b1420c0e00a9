// Contains a rendering error, so that one card never blanks its screen.

import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';

interface Props {
  /** Completes "Couldn't show …": "the weather". */
  subject: string;
  children: ReactNode;
}

export function CardBoundary({ subject, children }: Props): ReactElement {
  return (
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) => (
        <Card>
          <ListRow
            leading={<IconTile icon={TriangleAlert} tone="watch" />}
            title={`Couldn't show ${subject}`}
            subtitle="Tap to try again"
            onPress={resetErrorBoundary}
          />
        </Card>
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
