/** One licence text and the bundled libraries that it covers. */
export interface Notice {
  libraries: string[];
  licence: string;
  text: string;
}
