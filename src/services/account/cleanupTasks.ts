import type { AppServices } from '../appServices';
import { getReminderScheduler } from '../notifications/reminderScheduler';
import { eraseAudio } from '../recorder/audio';

type CleanupTask = (services: AppServices) => Promise<void>;

/**
 * Removes what a user leaves outside the record store: files and pending notifications.
 *
 * The tasks run after sign-out and account deletion, and on the first launch. The records are
 * already gone by then, so a task removes everything of its kind, and succeeds when there is none.
 */
export const CLEANUP_TASKS: CleanupTask[] = [
  services => getReminderScheduler(services).cancelAll(),
  eraseAudio,
];
