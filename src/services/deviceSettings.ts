export interface DeviceSettings {
  /** ISO 639 codes in the user's order of preference. */
  getLanguageCodes(): string[];
  /** IANA timezone name. */
  getTimezone(): string;
  uses24HourClock(): boolean;
}
