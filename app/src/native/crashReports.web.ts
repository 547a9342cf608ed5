/** The preview sends no reports: React already writes each error to the browser's console. */
export function reportCrash(_error: unknown): void {}
