// The whole calculation: every term, the score, and each source's age.

import Info from 'lucide-react-native/icons/info';
import RefreshCwOff from 'lucide-react-native/icons/refresh-cw-off';
import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FeedUpdateRow } from '../../components/FeedUpdateRow';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { OfflineBanner } from '../../components/OfflineBanner';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { DISCLAIMER } from '../../config/legalText';
import type { TermKind } from '../../domain/signal/signalResult';
import {
  describeMissingSources,
  getOldestFetchTime,
} from '../../helpers/feedStatus';
import { useRefresh } from '../../hooks/useRefresh';
import { useSignal } from '../../hooks/useSignal';
import { SignalHeadline } from './SignalHeadline';
import { SignalScale } from './SignalScale';
import { getLevelStyle, TERM_ICONS } from './signalStyles';

const TERMS: { kind: TermKind; name: string; rule: string }[] = [
  {
    kind: 'nearby',
    name: 'Nearby disruptions',
    rule: '+1 each, up to +4, within 2 km and the next 12 hours',
  },
  {
    kind: 'alert',
    name: 'Weather alerts',
    rule: '+1 for an advisory, +2 for a watch, +3 for a warning',
  },
  {
    kind: 'aqhi',
    name: 'Air quality',
    rule: '+1 for moderate risk (4–6), +3 for high risk (7 or more)',
  },
  {
    kind: 'ban',
    name: 'Parking bans',
    rule: '+2 for drivers; the annual ban counts from 18:00 to 07:00',
  },
  {
    kind: 'event',
    name: 'Major events',
    rule: '+1 for an event today within 3 km',
  },
];

export function SignalBreakdownScreen(): ReactElement {
  const { result, feeds } = useSignal();
  const { tone } = getLevelStyle(result.level);
  const scoreText = `Score ${result.score}${result.level ? '' : ' so far'}`;

  return (
    <Screen refresh={useRefresh()}>
      <OfflineBanner updatedAt={getOldestFetchTime(feeds)} />
      <Card isPadded>
        <SignalHeadline result={result} subtitle={scoreText} />
        <SignalScale currentLevel={result.level} />
      </Card>
      {result.missingLabels.length > 0 && !result.isChecking && (
        <Notice
          icon={RefreshCwOff}
          tone="watch"
          text={`${describeMissingSources(result.missingLabels)}, so the real score may be higher.`}
        />
      )}
      {result.notices.map(notice => (
        <Notice key={notice} icon={Info} tone="accent" text={notice} />
      ))}

      <Section title="How it adds up">
        <Card>
          <RowGroup>
            {TERMS.map(({ kind, name, rule }) => {
              const term = result.reasons.find(reason => reason.kind === kind);
              return (
                <ListRow
                  key={kind}
                  leading={
                    <IconTile
                      icon={TERM_ICONS[kind]}
                      tone={term ? tone : 'neutral'}
                    />
                  }
                  title={term?.reason ?? name}
                  subtitle={rule}
                  value={`+${term?.points ?? 0}`}
                />
              );
            })}
          </RowGroup>
        </Card>
      </Section>

      <Section title="Based on">
        <Card>
          <RowGroup>
            {feeds.map(feed => (
              <FeedUpdateRow key={feed.label} feed={feed} />
            ))}
          </RowGroup>
        </Card>
      </Section>
      <AppText variant="caption" tone="muted">
        Pegwise says Clear only when every source above has updated in the last
        hour. {DISCLAIMER}
      </AppText>
    </Screen>
  );
}
