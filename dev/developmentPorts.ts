/** The ports of `npm run dev`. */
export const API_PORT = 8000;
export const METRO_PORT = 8081;
export const PREVIEW_PORT = 8082;
