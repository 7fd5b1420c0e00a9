// A secondary button that opens a web page outside the app.

import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useOpenLink } from '../hooks/useOpenLink';
import { Button } from './Button';

interface Props {
  label: string;
  url: string;
}

export function LinkButton({ label, url }: Props): ReactElement {
  const openLink = useOpenLink();
  return (
    <Button
      kind="secondary"
      icon={ExternalLink}
      label={label}
      onPress={() => openLink(url)}
    />
  );
}
