import Constants from 'expo-constants'

// In development the server usually runs on the computer that serves the bundle.
const developmentHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost'

export const SERVER_URL: string = process.env.EXPO_PUBLIC_SERVER_URL ?? `http://${developmentHost}:3000`
