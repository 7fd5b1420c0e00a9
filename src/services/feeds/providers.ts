// The four official providers: credit, API key and request limit.

export type ProviderId = 'city' | 'transit' | 'weather' | 'province';

export type ApiKeys = Partial<Record<ProviderId, string>>;

export interface Provider {
  name: string;
  attribution: string;
  /** The licence, or the provider's page where it publishes none. */
  licenceUrl: string;
  /** The query parameter that carries the key, if the provider needs one. */
  keyParameter?: string;
  /** Kept below the provider's published limit. */
  requestLimit?: { perMinute: number; scope: 'provider' | 'feed' };
}

export const PROVIDERS: Record<ProviderId, Provider> = {
  city: {
    name: 'City of Winnipeg',
    attribution:
      'Contains information licensed under the Open Government Licence – Winnipeg.',
    licenceUrl: 'https://data.winnipeg.ca/open-data-licence',
  },
  transit: {
    name: 'Winnipeg Transit',
    attribution:
      'Transit data provided by permission of Winnipeg Transit, a department of The City of Winnipeg, under the Open Data Commons PDDL 1.0.',
    licenceUrl: 'https://api.winnipegtransit.com/home/terms',
    keyParameter: 'api-key',
    requestLimit: { perMinute: 90, scope: 'provider' },
  },
  weather: {
    name: 'Environment Canada',
    attribution: 'Data Source: Environment and Climate Change Canada',
    licenceUrl: 'https://eccc-msc.github.io/open-data/licence/readme_en/',
  },
  province: {
    name: 'Manitoba 511',
    attribution:
      'Contains information from the Government of Manitoba, licensed under the OpenMB Information and Data Use License (Manitoba.ca/OpenMB).',
    licenceUrl:
      'https://www.gov.mb.ca/asset_library/en/legal/OpenMB-Information-Data-Use-Licence.pdf',
    keyParameter: 'key',
    // Four feeds share 10 a minute. Each has its own part, so that a failing
    // feed cannot use up the others'.
    requestLimit: { perMinute: 2, scope: 'feed' },
  },
};

export function isProviderAvailable(
  providerId: ProviderId,
  apiKeys: ApiKeys
): boolean {
  return !PROVIDERS[providerId].keyParameter || Boolean(apiKeys[providerId]);
}
