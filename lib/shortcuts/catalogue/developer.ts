import {
  createComponentIntent,
  createSettingsIntent,
  DEVELOPER_OPTIONS_ACTION,
} from '@/lib/shortcuts/intents';

export const DEVELOPER_SHORTCUTS = [
  {
    id: 'developer-options',
    title: 'Developer options',
    description: 'Debugging and more',
    icon: 'code-braces',
    intents: [{ action: DEVELOPER_OPTIONS_ACTION }],
  },
  {
    id: 'running-services',
    title: 'Running services',
    description: 'In Developer options',
    icon: 'cogs',
    intents: [{ action: DEVELOPER_OPTIONS_ACTION }],
  },
  {
    id: 'testing-menu',
    title: 'Testing menu',
    description: 'Hidden service menu',
    icon: 'flask-outline',
    intents: [
      createSettingsIntent('TestingSettings'),
      createSettingsIntent('Settings$TestingSettingsActivity'),
    ],
  },
  {
    id: 'app-memory',
    title: 'Memory use',
    description: 'RAM for each app',
    icon: 'memory',
    intents: [{ action: 'android.settings.APP_MEMORY_USAGE' }],
  },
  {
    id: 'webview',
    title: 'WebView provider',
    description: 'Web engine for apps',
    icon: 'web',
    intents: [{ action: 'android.settings.WEBVIEW_SETTINGS' }],
  },
  {
    id: 'bug-report-handler',
    title: 'Bug report handler',
    description: 'Where reports go',
    icon: 'bug-outline',
    intents: [{ action: 'android.settings.BUGREPORT_HANDLER_SETTINGS' }],
  },
  {
    id: 'memory-protection',
    title: 'Memory protection',
    description: 'Catches memory bugs',
    icon: 'shield-bug-outline',
    intents: [{ action: 'android.settings.ADVANCED_MEMORY_PROTECTION_SETTINGS' }],
  },
  {
    id: 'trusted-certificates',
    title: 'Certificates',
    description: 'Trusted authorities',
    icon: 'certificate-outline',
    intents: [{ action: 'com.android.settings.TRUSTED_CREDENTIALS' }],
  },
  {
    id: 'demo-mode',
    title: 'Demo mode',
    description: 'A tidy status bar',
    icon: 'presentation',
    intents: [createComponentIntent('com.android.systemui', 'com.android.systemui.DemoMode')],
  },
] as const;
