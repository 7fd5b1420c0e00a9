// One alert in full. The licence forbids altering its text.

import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useNow } from '../../context/NowContext';
import { joinDetails } from '../../domain/text';
import { formatInstant } from '../../domain/time/formatTime';
import type { WeatherAlert } from '../../domain/weather/weatherAlert';
import { AlertStrip } from './AlertStrip';

interface Props {
  alert: WeatherAlert;
}

export function AlertDetails({ alert }: Props): ReactElement {
  const now = useNow();
  const start = Date.parse(alert.hazardStartAt ?? '');
  const end = Date.parse(alert.hazardEndAt ?? '');
  const period = joinDetails(
    start > now && `Starts ${formatInstant(start, now)}`,
    end > now && `Expected to end ${formatInstant(end, now)}`
  );
  return (
    <Card>
      <AlertStrip alert={alert} />
      <Card isPadded>
        {period !== '' && <AppText variant="label">{period}</AppText>}
        <AppText selectable>
          {alert.text || 'Environment Canada gave no details.'}
        </AppText>
      </Card>
    </Card>
  );
}
