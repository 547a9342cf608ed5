/** The preview is served by the API itself. */
export const settings = {
  apiUrl: window.location.origin,
};
