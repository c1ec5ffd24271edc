/** Settings of a build, described in docs/phone-builds.md. */
declare namespace NodeJS {
  interface ProcessEnv {
    EXPO_PUBLIC_API_URL?: string;
    EXPO_PUBLIC_SENTRY_DSN?: string;
    APP_ID?: string;
    APP_BUILD_NUMBER?: string;
    GOOGLE_MAPS_API_KEY?: string;
    GOOGLE_SERVICES_FILE?: string;
  }
}
