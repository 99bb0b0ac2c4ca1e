/** A browser cannot show a notification once its page is closed. The calendar feed stands in. */
export function setReminders(): void {}
