// Opens a web page. Links can come from feeds, so only https is opened.

import { useDependencies } from '../context/DependenciesContext';
import { useShowToast } from '../context/ToastContext';
import { isHttpsUrl } from '../domain/text';

const FAILURE_MESSAGE = "Couldn't open that link.";

export function useOpenLink(): (url: string) => void {
  const { linkOpener } = useDependencies();
  const showToast = useShowToast();
  return url => {
    if (isHttpsUrl(url)) {
      linkOpener.openUrl(url).catch(() => showToast(FAILURE_MESSAGE));
    } else {
      showToast(FAILURE_MESSAGE);
    }
  };
}
