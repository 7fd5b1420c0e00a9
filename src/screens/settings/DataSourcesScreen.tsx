// The four providers: each one's attribution, and its feeds' last updates.

import type { ReactElement } from 'react';
import { Attribution } from '../../components/Attribution';
import { Card } from '../../components/Card';
import { FeedUpdateRow } from '../../components/FeedUpdateRow';
import { OfflineBanner } from '../../components/OfflineBanner';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useFeedUpdates } from '../../hooks/useFeedUpdates';
import { type ProviderId, PROVIDERS } from '../../services/feeds/providers';

const PROVIDER_IDS = Object.keys(PROVIDERS) as ProviderId[];

export function DataSourcesScreen(): ReactElement {
  const updates = useFeedUpdates();
  return (
    <Screen initialChildCount={2}>
      <OfflineBanner updatedAt={null} />
      {PROVIDER_IDS.map(providerId => (
        <Section key={providerId} title={PROVIDERS[providerId].name}>
          <Card>
            <RowGroup>
              {updates
                .filter(update => update.providerId === providerId)
                .map(update => (
                  <FeedUpdateRow
                    key={update.feedId}
                    feed={update}
                    rejectedCount={update.rejectedCount}
                  />
                ))}
            </RowGroup>
          </Card>
          <Attribution providerId={providerId} />
        </Section>
      ))}
    </Screen>
  );
}
