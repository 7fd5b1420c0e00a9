// The privacy statement and the disclaimer, shown in Onboarding and Settings.

export const PRIVACY_SUMMARY =
  'No account, no ads and no tracking across apps. Your places and preferences are stored only on this phone.';

export const PRIVACY_DETAILS = [
  {
    title: 'Stays on your phone',
    text: 'Your saved places, commutes and preferences, which are also left out of phone backups. Your location is read only while Pegwise is open and is never stored.',
  },
  {
    title: 'Goes to Winnipeg Transit',
    text: 'Your saved route numbers, and the two points and time of a transit trip or transit commute.',
  },
  {
    title: 'Goes to the City',
    text: "Your home's street and pickup day, in requests that are the same for every home on the street with that day.",
  },
  {
    title: 'Maps and photos',
    text: 'The map loads from Google, which sees the area you view and collects its own usage and crash data, with a device identifier. Photos load from the source that published them.',
  },
];

export const DISCLAIMER =
  'Pegwise is independent and is not endorsed by any government. Information can be late or incomplete, so always follow posted signs and officials on the ground.';
