// Offers to set the home, and shows it once it is saved.

import House from 'lucide-react-native/icons/house';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { useHomePlace, useWriteUserData } from '../../hooks/useUserData';
import { deletePlace } from '../../services/storage/placeRepository';
import { HomeScene } from './scenes/HomeScene';
import { StepLayout, type StepProps } from './StepLayout';
import { StepPoint } from './StepPoint';

export function HomeStep({ onNext, onOpenPage }: StepProps): ReactElement {
  const home = useHomePlace();
  const writeUserData = useWriteUserData();
  const openSearch = (): void => onOpenPage('homeSearch');

  return (
    <StepLayout
      scene={<HomeScene />}
      title="Where's home?"
      message="Your address gives your garbage and recycling days, and your snow zone during a parking ban."
      buttons={
        home ? (
          <>
            <Button label="Continue" onPress={onNext} />
            <Button
              kind="plain"
              label="Remove address"
              onPress={() =>
                writeUserData(database => deletePlace(database, home.id))
              }
            />
          </>
        ) : (
          <>
            <Button
              icon={Search}
              label="Find my address"
              onPress={openSearch}
            />
            <Button kind="plain" label="Not now" onPress={onNext} />
          </>
        )
      }
    >
      {home ? (
        <Card>
          <ListRow
            leading={<IconTile icon={House} tone="accent" />}
            title={home.address}
            subtitle="Change address"
            hasChevron
            onPress={openSearch}
          />
        </Card>
      ) : (
        <StepPoint
          icon={Lock}
          title="Saved only on this phone"
          text="Requests to the City don't single out your house."
        />
      )}
      {home && !home.civicAddress && (
        <Notice
          icon={Info}
          tone="watch"
          text="Pickup days and snow zones go by house number. Add yours now or later."
        />
      )}
    </StepLayout>
  );
}
