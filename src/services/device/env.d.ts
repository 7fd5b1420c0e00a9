// The keys that react-native-dotenv inlines from .env at build time.

declare module '@env' {
  export const GOOGLE_MAPS_API_KEY: string | undefined;
  export const WINNIPEG_TRANSIT_API_KEY: string | undefined;
  export const MANITOBA_511_API_KEY: string | undefined;
}
