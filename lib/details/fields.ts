import { NOT_AVAILABLE } from '@/lib/format/quantities';

export interface DetailField {
  /** Not unique within a group: two sensors can share a name. */
  label: string;
  /** Formatted, with its unit; NOT_AVAILABLE when the source is unreadable. */
  value: string;
  caption?: string;
}

export interface DetailGroup {
  title: string;
  fields: DetailField[];
}

export function formatText(text: string | null): string {
  return text ?? NOT_AVAILABLE;
}

export function formatFlag(flag: boolean | null, trueText: string, falseText: string): string {
  if (flag === null) return NOT_AVAILABLE;
  return flag ? trueText : falseText;
}

/** Joins the available `parts` with a middle dot. */
export function joinAvailable(parts: readonly (string | null)[]): string {
  return parts.filter((part) => part !== null && part !== NOT_AVAILABLE).join(' · ') || NOT_AVAILABLE;
}

/** Makes text from `joinAvailable` wrap only after a middle dot, never between a number and its unit. */
export function restrictLineBreaks(text: string): string {
  return text.includes(' · ') ? text.replace(/ /g, '\u00a0').replace(/·\u00a0/g, '· ') : text;
}

/** Joins two formatted quantities and states a shared unit once: "4.9 of 7.4 GB", "512 MB of 2.0 GB". */
export function joinQuantities(first: string, separator: string, second: string): string {
  if (first === NOT_AVAILABLE || second === NOT_AVAILABLE) return NOT_AVAILABLE;
  const [firstNumber, firstUnit] = first.split(' ');
  return `${firstUnit === second.split(' ')[1] ? firstNumber : first} ${separator} ${second}`;
}

export function appendEstimated(value: string, isEstimated: boolean): string {
  return isEstimated && value !== NOT_AVAILABLE ? `${value} (estimated)` : value;
}

/** "1 core", "8 cores". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
