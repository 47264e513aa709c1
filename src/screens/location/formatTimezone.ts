export function formatTimezone(timezone: string): string {
  return timezone.replaceAll('_', ' ');
}
