// Resolves a page's links. React Native's URL class does not resolve them.

import { isHttpsUrl } from '../text';

/** Returns null unless the result is an https URL. */
export function resolveLink(reference: string, pageUrl: string): string | null {
  const link = reference.trim().replaceAll(' ', '%20');
  if (link === '' || /^[#?]/.test(link)) {
    return null;
  }
  if (/^[a-z][a-z\d+.-]*:/i.test(link)) {
    return isHttpsUrl(link) ? link : null;
  }
  if (link.startsWith('//')) {
    return `https:${link}`;
  }
  const pageParts = pageUrl.split('/');
  // The origin, or the page's directory. The HTTP client removes "..".
  const baseParts = link.startsWith('/')
    ? pageParts.slice(0, 3)
    : pageParts.slice(0, -1);
  return `${baseParts.join('/')}/${link.replace(/^\.?\//, '')}`;
}
