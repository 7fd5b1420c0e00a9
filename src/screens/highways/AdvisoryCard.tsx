// A provincial travel advisory: its headline, and its full text on request.

import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useNow } from '../../context/NowContext';
import type { HighwayAdvisory } from '../../domain/highways/trafficEvent';
import { joinDetails } from '../../domain/text';
import { spacing } from '../../theme/theme';
import { formatReportTime } from './roadStyles';

interface Props {
  advisory: HighwayAdvisory;
  /** When set, the card shows the headline only and opens the full text. */
  onPress?(): void;
}

export function AdvisoryCard({ advisory, onPress }: Props): ReactElement {
  const reportTime = formatReportTime(advisory.updatedAt, useNow());
  const byline = joinDetails('Advisory', reportTime);
  return (
    <Card>
      <ListRow
        leading={
          <IconTile
            icon={Megaphone}
            tone={advisory.isImportant ? 'disrupted' : 'caution'}
          />
        }
        title={advisory.title}
        subtitle={byline}
        hasChevron={Boolean(onPress)}
        onPress={onPress}
      />
      {!onPress && advisory.description !== '' && (
        <AppText selectable style={styles.description}>
          {advisory.description}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  description: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
