/** Node's own implementations, captured before React Native replaces the globals. */
export const nodeGlobals = { fetch, Blob, FormData, URL };
