import { createComponentIntent, type IntentSpec } from '@/lib/shortcuts/intents';

const STORAGE_PROVIDER_URI = 'content://com.android.externalstorage.documents';
const FILES_PACKAGES = ['com.google.android.documentsui', 'com.android.documentsui'];
const FILES_ACTIVITY = 'com.android.documentsui.files.FilesActivity';

/** The implicit intent, then the system file manager by name: on some devices nothing resolves the former. */
function createViewIntents(data: string, type: string): IntentSpec[] {
  const intent = { action: 'android.intent.action.VIEW', data, type };
  return [
    intent,
    ...FILES_PACKAGES.map((packageName) => ({ ...intent, packageName, className: FILES_ACTIVITY })),
  ];
}

function createDirectoryIntents(directoryName: string): IntentSpec[] {
  return createViewIntents(
    `${STORAGE_PROVIDER_URI}/document/primary%3A${directoryName}`,
    'vnd.android.document/directory',
  );
}

export const FOLDER_SHORTCUTS = [
  {
    id: 'downloads',
    title: 'Downloads',
    description: 'Downloaded files',
    icon: 'download-outline',
    intents: [{ action: 'android.intent.action.VIEW_DOWNLOADS' }, ...createDirectoryIntents('Download')],
  },
  {
    id: 'internal-storage',
    title: 'Internal storage',
    description: 'Browse every folder',
    icon: 'folder-home-outline',
    intents: createViewIntents(`${STORAGE_PROVIDER_URI}/root/primary`, 'vnd.android.document/root'),
  },
  {
    id: 'camera-folder',
    title: 'Camera folder',
    description: 'Photos in DCIM',
    icon: 'camera-outline',
    intents: createDirectoryIntents('DCIM'),
  },
  {
    id: 'pictures-folder',
    title: 'Pictures',
    description: 'Saved images',
    icon: 'folder-image',
    intents: createDirectoryIntents('Pictures'),
  },
  {
    id: 'documents-folder',
    title: 'Documents',
    description: 'Saved documents',
    icon: 'folder-text-outline',
    intents: createDirectoryIntents('Documents'),
  },
  {
    id: 'music-folder',
    title: 'Music',
    description: 'Audio files',
    icon: 'folder-music-outline',
    intents: createDirectoryIntents('Music'),
  },
  {
    id: 'movies-folder',
    title: 'Movies',
    description: 'Video files',
    icon: 'folder-play-outline',
    intents: createDirectoryIntents('Movies'),
  },
  {
    id: 'alarms-folder',
    title: 'Alarm sounds',
    description: 'Your own alarm tones',
    icon: 'alarm-note',
    intents: createDirectoryIntents('Alarms'),
  },
  {
    id: 'files-app',
    title: 'System Files app',
    description: 'Hidden file manager',
    icon: 'folder-cog-outline',
    intents: FILES_PACKAGES.map((packageName) => createComponentIntent(packageName, FILES_ACTIVITY)),
  },
] as const;
