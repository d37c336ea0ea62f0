import { join, resolve } from 'node:path';

export const PROJECT_DIRECTORY = resolve(__dirname, '../..');
export const NATIVE_BUILD_DIRECTORY = join(PROJECT_DIRECTORY, 'build/native');
export const MODULE_DIRECTORY = join(PROJECT_DIRECTORY, 'modules/device-system');
export const CPP_DIRECTORY = join(MODULE_DIRECTORY, 'cpp');
export const KOTLIN_DIRECTORY = join(MODULE_DIRECTORY, 'android/src/main/java/app/coregauge/devicesystem');
