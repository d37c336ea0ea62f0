// An allow-list, because vendors add identifiers under other names than "Serial", such as "UID" or "Chipid".
const ALLOWED_LINE =
  /^(processor|Processor|model name|Hardware|Features|CPU (implementer|architecture|variant|part|revision))\s*:|^$/;

/** Keeps only the lines of /proc/cpuinfo that are equal on every phone of the same model. */
export function redactCpuinfo(content: string): string {
  return content
    .split('\n')
    .filter((line) => ALLOWED_LINE.test(line))
    .join('\n');
}
