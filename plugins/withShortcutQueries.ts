import { withAndroidManifest, type AndroidConfig, type ConfigPlugin } from 'expo/config-plugins';

import { QUERIED_PACKAGES, QUERIED_SIGNATURES, type IntentSignature } from '@/lib/shortcuts/manifestQueries';

function createNamedElement(name: string) {
  return { $: { 'android:name': name } };
}

function createIntentElement({ action, category, scheme, mimeType }: IntentSignature) {
  const dataAttributes = { 'android:scheme': scheme, ...(mimeType && { 'android:mimeType': mimeType }) };
  return {
    action: [createNamedElement(action)],
    ...(category && { category: [createNamedElement(category)] }),
    ...(scheme && { data: [{ $: dataAttributes }] }),
  };
}

/** Skips elements that are present, because prebuild without `--clean` reuses the previous manifest. */
function appendMissingElements<Element>(existing: Element[] = [], required: Element[]): Element[] {
  const existingKeys = new Set(existing.map((element) => JSON.stringify(element)));
  return [...existing, ...required.filter((element) => !existingKeys.has(JSON.stringify(element)))];
}

/** Declares the package visibility that the availability query needs from Android 11. */
export function addShortcutQueries({ manifest }: AndroidConfig.Manifest.AndroidManifest) {
  const [queries = {}, ...otherQueries] = manifest.queries ?? [];
  queries.package = appendMissingElements(queries.package, QUERIED_PACKAGES.map(createNamedElement));
  queries.intent = appendMissingElements(queries.intent, QUERIED_SIGNATURES.map(createIntentElement));
  manifest.queries = [queries, ...otherQueries];
}

const withShortcutQueries: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    addShortcutQueries(manifestConfig.modResults);
    return manifestConfig;
  });

export default withShortcutQueries;
