/** The web build is served by the API's own server. */
export const SERVER_URL: string = process.env.EXPO_PUBLIC_API_URL ?? window.location.origin;
