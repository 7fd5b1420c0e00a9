// A link to the app's page in system settings, for a denied permission.

import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useDependencies } from '../context/DependenciesContext';
import { useTheme } from '../context/ThemeContext';
import { useShowToast } from '../context/ToastContext';
import { ListRow } from './ListRow';

interface Props {
  /** What to change there: "Allow notifications to get reminders". */
  purpose: string;
}

export function SystemSettingsRow({ purpose }: Props): ReactElement {
  const { linkOpener } = useDependencies();
  const { tones } = useTheme();
  const showToast = useShowToast();
  return (
    <ListRow
      title="Open system settings"
      subtitle={purpose}
      trailing={<ExternalLink size={20} color={tones.accent.text} />}
      onPress={() =>
        linkOpener
          .openSystemSettings()
          .catch(() => showToast("Couldn't open system settings."))
      }
    />
  );
}
