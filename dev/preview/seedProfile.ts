// Stores the user data that the `profile` setting names.

import type { StandIns } from '../standIns/createStandIns';
import {
  buildDemoResident,
  seedUserData,
  type UserDataSeed,
} from '../standIns/seedUserData';
import { buildLargestProfile } from './buildLargestProfile';
import type { PreviewSettings } from './previewSettings';

/** By place or commute id. Each is at or near the 40-character limit. */
const LONG_LABELS: Record<string, string> = {
  home: "Grandma and Grandpa Wojciechowski's home",
  campus: 'Engineering and Information Tech Complex',
  work: 'Wednesday morning warehouse (west doors)',
  gym: 'WestEndCommunityWeightliftingAssociation',
  'to-work': 'Wednesday morning drive to the warehouse',
  'to-campus': 'Monday and Wednesday thermodynamics labs',
  'to-gym': 'Weekend ride to the weightlifting meetup',
};

function lengthenLabel<Item extends { id: string; label: string }>(
  item: Item
): Item {
  return { ...item, label: LONG_LABELS[item.id] ?? item.label };
}

async function buildSeed(
  { cityDatabase }: StandIns,
  { profile }: PreviewSettings
): Promise<UserDataSeed> {
  if (profile === 'new' || profile === 'onboarded') {
    return {};
  }
  const resident = await buildDemoResident(cityDatabase);
  if (profile === 'long-labels') {
    return {
      ...resident,
      places: resident.places?.map(lengthenLabel),
      commutes: resident.commutes?.map(lengthenLabel),
    };
  }
  return profile === 'largest' ? buildLargestProfile(resident) : resident;
}

export async function seedProfile(
  standIns: StandIns,
  settings: PreviewSettings
): Promise<void> {
  if (settings.profile === 'unreadable') {
    return;
  }
  const seed = await buildSeed(standIns, settings);
  await seedUserData(standIns.userDatabase, {
    ...seed,
    preferences: {
      ...seed.preferences,
      onboarded: settings.profile !== 'new',
      travelMode: settings.mode,
    },
  });
}
