import { LANGUAGES } from './language';
import type { Timestamp } from './localDate';

export const LANGUAGE_PREFERENCES = ['system', ...LANGUAGES] as const;
export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

export type LanguagePreference = (typeof LANGUAGE_PREFERENCES)[number];
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export type Settings = {
  language: LanguagePreference;
  theme: ThemePreference;
  reminderOn: boolean;
  /** Local time of day as `HH:mm`. */
  reminderTime: string;
  reversalsEnabled: boolean;
  hapticsEnabled: boolean;
};

export const DEFAULT_SETTINGS: Settings = {
  language: 'system',
  theme: 'system',
  reminderOn: false,
  reminderTime: '08:00',
  reversalsEnabled: true,
  hapticsEnabled: true,
};

/** State of this installation. A backup does not include it. */
export type InstallationState = {
  welcomeCompleted: boolean;
  lastExportedAt: Timestamp | null;
  backupReminderDismissedAt: Timestamp | null;
};

export const DEFAULT_INSTALLATION_STATE: InstallationState = {
  welcomeCompleted: false,
  lastExportedAt: null,
  backupReminderDismissedAt: null,
};
