import Constants from 'expo-constants';

const developmentHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';

/** EXPO_PUBLIC_API_URL at build time. In development, the machine that serves the bundle. */
export const SERVER_URL: string = process.env.EXPO_PUBLIC_API_URL ?? `http://${developmentHost}:4000`;
