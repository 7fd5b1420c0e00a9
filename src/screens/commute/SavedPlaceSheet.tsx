// A sheet that picks one saved place, or leads to adding another.

import Bookmark from 'lucide-react-native/icons/bookmark';
import Check from 'lucide-react-native/icons/check';
import House from 'lucide-react-native/icons/house';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/Sheet';
import { useTheme } from '../../context/ThemeContext';
import { useUserData } from '../../hooks/useUserData';

interface Props {
  title: string;
  selectedId: string;
  onSelect(placeId: string): void;
  onAddPlace(): void;
  onClose(): void;
}

export function SavedPlaceSheet({
  title,
  selectedId,
  onSelect,
  onAddPlace,
  onClose,
}: Props): ReactElement {
  const { tones } = useTheme();
  const { places, preferences } = useUserData();
  const needsPlace = places.length < 2;

  return (
    <Sheet title={title} onClose={onClose}>
      {places.length > 0 && (
        <Card>
          <RowGroup>
            {places.map(({ id, label, address }) => (
              <ListRow
                key={id}
                leading={
                  <IconTile
                    icon={id === preferences.homePlaceId ? House : Bookmark}
                    tone="accent"
                  />
                }
                title={label}
                subtitle={address}
                trailing={
                  id === selectedId && (
                    <Check size={20} color={tones.accent.text} />
                  )
                }
                accessibilityLabel={`${label}, ${address}${id === selectedId ? ', selected' : ''}`}
                onPress={() => onSelect(id)}
              />
            ))}
          </RowGroup>
        </Card>
      )}
      {needsPlace && (
        <AppText tone="muted" isCentered>
          A commute joins two saved places. Add one and you'll come right back
          here.
        </AppText>
      )}
      <Button
        kind={needsPlace ? 'primary' : 'secondary'}
        icon={Plus}
        label="Add a place"
        onPress={onAddPlace}
      />
    </Sheet>
  );
}
