const HOURS_AND_MINUTES =
  /^(?:(\d*[.,]?\d+)\s*(?::|h|hrs?|hours?)[.,]?(?:\s+and)?)?\s*(?:(\d+)\s*(?:m|mins?|minutes?)?\.?)?$/i;

/** Parses "90", "90 min", "1:30", "1h 30" or "1.5 hours" to minutes. Returns null otherwise. */
export function parseDuration(text) {
  const [, hours, minutes] = HOURS_AND_MINUTES.exec(text.trim()) ?? [];
  if (!hours && !minutes) return null;
  return Math.round(Number(hours?.replace(',', '.') ?? 0) * 60) + Number(minutes ?? 0);
}

/** Returns "20 min", "1 h" or "1 h 30 min". */
export function formatDuration(durationMin) {
  const [hours, minutes] = [Math.floor(durationMin / 60), durationMin % 60];
  return [hours && `${hours} h`, minutes && `${minutes} min`].filter(Boolean).join(' ');
}
