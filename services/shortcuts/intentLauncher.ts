export type IntentLauncher = object;
