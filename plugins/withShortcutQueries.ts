import type { ConfigPlugin } from 'expo/config-plugins';

const withShortcutQueries: ConfigPlugin = (config) => config;

export default withShortcutQueries;
