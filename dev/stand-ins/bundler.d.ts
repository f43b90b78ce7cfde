declare module '*.css';

declare namespace NodeJS {
  interface ProcessEnv {
    EXPO_PUBLIC_MAP_TILE_URL?: string;
    EXPO_PUBLIC_MAP_TILE_CREDIT?: string;
  }
}
