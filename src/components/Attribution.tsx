// A provider's credit and licence statement, linked to the licence.

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useOpenLink } from '../hooks/useOpenLink';
import { type ProviderId, PROVIDERS } from '../services/feeds/providers';
import { spacing } from '../theme/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Props {
  providerId: ProviderId;
}

export function Attribution({ providerId }: Props): ReactElement {
  const openLink = useOpenLink();
  const { attribution, licenceUrl } = PROVIDERS[providerId];
  return (
    <Touchable
      role="link"
      aria-label={attribution}
      onPress={() => openLink(licenceUrl)}
      style={styles.link}
    >
      <AppText variant="caption" tone="muted">
        {attribution}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { justifyContent: 'center', paddingHorizontal: spacing.xs },
});
