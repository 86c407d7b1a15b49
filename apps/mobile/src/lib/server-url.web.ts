export const SERVER_URL: string = process.env.EXPO_PUBLIC_SERVER_URL ?? location.origin
