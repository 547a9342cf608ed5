/** Text limits are in characters as `countCharacters` counts them. */
export const LIMITS = {
  caption: 140,
  comment: 300,
  reportNote: 500,
  placeName: 24,
  accountNameMin: 2,
  accountNameMax: 20,
  passwordMin: 8,
  passwordMax: 256,
  email: 254,
  resetCodeDigits: 8,
  uploadBytes: 5 * 1024 * 1024,
  pageDefault: 30,
  pageMax: 100,
  /** Open reports that hide an item until an admin has looked at it. */
  reportsToHide: 3,
} as const;

/** The finished print, in pixels. */
export const PRINT = {
  width: 1080,
  height: 1320,
  photoSide: 1000,
  photoInset: 40,
  jpegQuality: 0.85,
} as const;
