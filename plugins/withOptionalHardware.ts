import type { ConfigPlugin } from 'expo/config-plugins';

const withOptionalHardware: ConfigPlugin = (config) => config;

export default withOptionalHardware;
