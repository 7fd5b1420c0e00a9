// The link to the data sources, the app's version and the city data's date.

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { version } from '../../../package.json';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useNow } from '../../context/NowContext';
import { formatShortDate } from '../../domain/time/formatTime';
import { useCityDataDate } from '../../hooks/useCityDataDate';

export function AboutCard(): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const cityDataDate = useCityDataDate();
  return (
    <Card>
      <RowGroup>
        <ListRow
          title="Data sources"
          subtitle="Licences and last updates"
          hasChevron
          onPress={() => navigation.navigate('DataSources')}
        />
        <ListRow
          title="City data"
          subtitle="Streets, addresses and bus routes"
          value={cityDataDate && formatShortDate(cityDataDate, now)}
        />
        <ListRow title="Version" value={version} />
      </RowGroup>
    </Card>
  );
}
