import { createSettingsIntent, MAIN_ACTION } from '@/lib/shortcuts/intents';

export const TOOL_SHORTCUTS = [
  {
    id: 'notification-history',
    title: 'Notification history',
    description: 'Dismissed alerts',
    icon: 'history',
    intents: [{ action: 'android.settings.NOTIFICATION_HISTORY' }],
  },
  {
    id: 'notification-log',
    title: 'Notification log',
    description: 'Every alert in detail',
    icon: 'text-box-outline',
    intents: [createSettingsIntent('Settings$NotificationStationActivity')],
  },
  {
    id: 'free-up-space',
    title: 'Free up space',
    description: 'Remove unused files',
    icon: 'broom',
    intents: [{ action: 'android.os.storage.action.MANAGE_STORAGE' }],
  },
  {
    id: 'system-update',
    title: 'System update',
    description: 'Check for updates',
    icon: 'cellphone-arrow-down',
    intents: [{ action: 'android.settings.SYSTEM_UPDATE_SETTINGS' }],
  },
  {
    id: 'volume-panel',
    title: 'Volume panel',
    description: 'Every volume slider',
    icon: 'tune-vertical',
    intents: [{ action: 'android.settings.panel.action.VOLUME' }],
  },
  {
    id: 'text-to-speech',
    title: 'Text-to-speech',
    description: 'Voice and speed',
    icon: 'account-voice',
    intents: [{ action: 'com.android.settings.TTS_SETTINGS' }],
  },
  {
    id: 'personal-dictionary',
    title: 'Personal dictionary',
    description: 'Your own words',
    icon: 'book-alphabet',
    intents: [{ action: 'android.settings.USER_DICTIONARY_SETTINGS' }],
  },
  {
    id: 'printing',
    title: 'Printing',
    description: 'Printers and services',
    icon: 'printer-outline',
    intents: [{ action: 'android.settings.ACTION_PRINT_SETTINGS' }],
  },
  {
    id: 'regulatory-labels',
    title: 'Regulatory labels',
    description: 'Certification marks',
    icon: 'label-outline',
    intents: [{ action: 'android.settings.SHOW_REGULATORY_INFO' }],
  },
  {
    id: 'calculator',
    title: 'Calculator',
    description: 'The calculator app',
    icon: 'calculator-variant-outline',
    intents: [{ action: MAIN_ACTION, category: 'android.intent.category.APP_CALCULATOR' }],
  },
] as const;
