// A search field with the city's matching places below it. It fills its parent
// and brings a screen's padding; wrap it in a KeyboardAwareView.

import SearchX from 'lucide-react-native/icons/search-x';
import Search from 'lucide-react-native/icons/search';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_QUERY_LENGTH } from '../domain/gazetteer/addressQuery';
import type { GazetteerResult } from '../domain/places/place';
import { useGazetteerSearch } from '../hooks/useGazetteerSearch';
import { useReferencePosition } from '../hooks/useReferencePosition';
import { spacing } from '../theme/theme';
import { AppText } from './AppText';
import { EmptyState } from './EmptyState';
import { PlaceSearchResults } from './PlaceSearchResults';
import { SearchField } from './SearchField';

interface Props {
  /** Read by screen readers. */
  label: string;
  placeholder: string;
  /** Shown in place of the search tips while the field is empty. */
  emptyQueryContent?: ReactNode;
  onSelect(result: GazetteerResult): void;
}

export function PlaceSearch({
  label,
  placeholder,
  emptyQueryContent,
  onSelect,
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const origin = useReferencePosition();
  const [text, setText] = useState('');
  const search = useGazetteerSearch(text, origin);

  function selectResult(result: GazetteerResult): void {
    Keyboard.dismiss();
    onSelect(result);
  }

  return (
    <View style={styles.container}>
      <View style={styles.field}>
        <SearchField
          autoFocus
          label={label}
          placeholder={placeholder}
          value={text}
          onChangeText={setText}
        />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingBottom: insets.bottom + spacing.lg },
        ]}
      >
        {search.status === 'idle' &&
          (emptyQueryContent ?? (
            <EmptyState
              icon={Search}
              title="Search Winnipeg"
              message="Type an address, an intersection, a landmark or a bus stop number. The search runs on your phone."
            />
          ))}
        {search.status === 'matched' && (
          <>
            <PlaceSearchResults
              results={search.results}
              origin={origin}
              onSelect={selectResult}
            />
            <AppText variant="caption" tone="muted" isCentered>
              Distances from {origin.name}
            </AppText>
          </>
        )}
        {search.status === 'no_match' && (
          <EmptyState
            icon={SearchX}
            tone="neutral"
            title="No match in Winnipeg"
            message="Try a number and street, like 510 Main St, or an intersection, like Portage and Main."
          />
        )}
        {search.status === 'too_long' && (
          <EmptyState
            icon={SearchX}
            tone="caution"
            title="That search is too long"
            message={`Use ${MAX_QUERY_LENGTH} characters or fewer. The number and street are enough.`}
          />
        )}
        {search.status === 'failed' && (
          <EmptyState
            icon={TriangleAlert}
            tone="caution"
            title="Couldn't search"
            message="Pegwise couldn't read its list of addresses. Check your phone's storage."
            action={{ label: 'Try again', onPress: search.retry }}
          />
        )}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  field: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
